import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '../domain/dates';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

// Detects a date change while the app stays in the foreground.
const REFRESH_INTERVAL_MS = 30_000;

const TodayContext = createContext<string | null>(null);

export function TodayProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() =>
    formatLocalDate(clock.getCurrentTime()),
  );

  useEffect(() => {
    const refreshToday = (): void =>
      setToday(formatLocalDate(clock.getCurrentTime()));
    const subscription = AppState.addEventListener('change', refreshToday);
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(intervalId);
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The device's local calendar day, as yyyy-MM-dd. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}

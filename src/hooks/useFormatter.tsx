import { createContext, useMemo, type ReactNode } from 'react';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { usePreference } from './usePreference';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const FormatterContext = createContext<Formatter | null>(null);

/** Creates a formatter for a currency other than the ledger's. Screens use `useFormatter`. */
export function useCurrencyFormatter(currencyCode: string): Formatter {
  const [language] = usePreference('language');
  const { regionCode } = useServices().deviceLocale;
  return useMemo(
    () => createFormatter({ language, regionCode, currencyCode }),
    [language, regionCode, currencyCode],
  );
}

interface FormatterProviderProps {
  currencyCode: string;
  children: ReactNode;
}

export function FormatterProvider({
  currencyCode,
  children,
}: FormatterProviderProps): ReactNode {
  return (
    <FormatterContext value={useCurrencyFormatter(currencyCode)}>
      {children}
    </FormatterContext>
  );
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}

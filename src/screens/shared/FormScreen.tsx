import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { DiscardSheet } from './DiscardSheet';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  saveAction: AsyncAction;
  leaveGuard: LeaveGuard;
  /** Rendered above the Save button, so it stays visible with the keyboard open. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A form with a Save button, the message of a failed save, and a confirmation before discarding. */
export function FormScreen({
  title,
  subtitle,
  saveAction,
  leaveGuard,
  summary,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollScreen
        header={<ScreenHeader isForm title={title} subtitle={subtitle} />}
        footer={
          <>
            <FailureNotice failure={saveAction.failure} />
            {summary}
            <Button
              label={t('common.save')}
              isBusy={saveAction.isRunning}
              onPress={saveAction.run}
            />
          </>
        }
      >
        {children}
      </ScrollScreen>
      <DiscardSheet leaveGuard={leaveGuard} />
    </>
  );
}

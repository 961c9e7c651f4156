import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const REASONS = {
  failed: {
    icon: TriangleAlert,
    titleKey: 'launch.failedTitle',
    messageKey: 'launch.failedMessage',
  },
  crashed: {
    icon: TriangleAlert,
    titleKey: 'launch.crashTitle',
    messageKey: 'launch.crashMessage',
  },
  newerDataVersion: {
    icon: CircleArrowUp,
    titleKey: 'launch.newerVersionTitle',
    messageKey: 'launch.newerVersionMessage',
  },
} as const;

interface LaunchFailureScreenProps {
  reason: keyof typeof REASONS;
  onRetry(): unknown;
  onImportBackup?(): void;
}

export function LaunchFailureScreen({
  reason,
  onRetry,
  onImportBackup,
}: LaunchFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = useAsyncAction(async () => onRetry());
  const { icon, titleKey, messageKey } = REASONS[reason];
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={t('common.tryAgain')}
            isBusy={retryAction.isRunning}
            onPress={retryAction.run}
          />
          {onImportBackup && (
            <Button
              label={t('recovery.importBackup')}
              variant="text"
              isDisabled={retryAction.isRunning}
              onPress={onImportBackup}
            />
          )}
        </>
      }
    >
      <StateView
        icon={icon}
        tone="warning"
        title={t(titleKey)}
        message={t(messageKey)}
      />
    </ScrollScreen>
  );
}

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { StateView } from './StateView';

export function LoadFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={TriangleAlert}
      tone="warning"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button
        label={t('common.tryAgain')}
        icon={RotateCcw}
        variant="secondary"
        onPress={onRetry}
      />
    </StateView>
  );
}

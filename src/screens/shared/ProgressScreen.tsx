import { usePreventRemove } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useTheme } from '../../theme/ThemeProvider';

interface ProgressScreenProps {
  icon: LucideIcon;
  title: string;
  /** From 0 to 1. Without it, a spinner is shown. */
  progress?: number;
}

/** Fills a stack screen while work that cannot be cancelled runs, and ignores the back button. */
export function ProgressScreen({
  icon,
  title,
  progress,
}: ProgressScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  usePreventRemove(true, () => undefined);
  return (
    <ScrollScreen>
      <StateView
        icon={icon}
        subject="document"
        title={title}
        message={t('common.keepAppOpen')}
      >
        {progress === undefined ? (
          <ActivityIndicator size="large" color={colors.accentText} />
        ) : (
          <ProgressBar accessibilityLabel={title} progress={progress} />
        )}
      </StateView>
    </ScrollScreen>
  );
}

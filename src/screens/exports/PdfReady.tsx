import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useServices } from '../../hooks/useServices';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** Postpones leaving the screen until `isLoading` is false. */
function useDeferredRemoval(isLoading: boolean): void {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isLoading, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    if (pendingAction && !isLoading) {
      navigation.dispatch(pendingAction);
    }
  }, [pendingAction, isLoading, navigation]);
}

interface PdfReadyProps {
  title: string;
  path: string;
  footer: ReactNode;
}

export function PdfReady({ title, path, footer }: PdfReadyProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfPreview } = useServices();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = pageCount === null && !hasFailed;
  // Unmounting react-native-pdf while it loads is reported to crash on Android.
  useDeferredRemoval(isLoading);

  if (hasFailed) {
    return (
      <ScrollScreen header={<ScreenHeader title={title} />} footer={footer}>
        <StateView
          icon={EyeOff}
          subject="document"
          tone="warning"
          title={t('documentExport.previewFailedTitle')}
          message={t('documentExport.previewFailedMessage')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={
          pageCount === null
            ? t('common.loading')
            : t('documentExport.pageCount', { count: pageCount })
        }
      />
      <View style={[styles.viewer, { backgroundColor: colors.border }]}>
        <PdfPreview
          path={path}
          onLoad={setPageCount}
          onError={() => setHasFailed(true)}
        />
        {isLoading && (
          <ActivityIndicator
            size="large"
            color={colors.accentText}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});

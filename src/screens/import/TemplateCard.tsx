import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { showToast } from '../../components/ToastHost';
import {
  getTemplateFile,
  writeTemplateFile,
} from '../../files/import/templateFile';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useFileDelivery,
  type DeliveryMethod,
} from '../../hooks/useFileDelivery';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { DeliveryButtons } from '../shared/DeliveryButtons';
import { waitForPaint } from '../shared/waitForPaint';

export function TemplateCard(): ReactNode {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const { fileSystem } = useServices();
  const [selectedMethod, setSelectedMethod] = useState<DeliveryMethod>('save');
  const file = getTemplateFile(fileSystem);
  const deliveryAction = useFileDelivery(file, result => {
    if (result === 'saved') {
      showToast(t('customerImport.templateSaved'));
    }
  });
  const templateAction = useAsyncAction(async (method: DeliveryMethod) => {
    setSelectedMethod(method);
    await waitForPaint();
    await writeTemplateFile(fileSystem, t, isRightToLeft);
    await deliveryAction.run(method);
  });

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" weight="bold">
          {t('customerImport.templateTitle')}
        </AppText>
        <AppText size="label" color="textMuted">
          {t('customerImport.templateMessage')}
        </AppText>
      </View>
      <FailureNotice
        failure={templateAction.failure ?? deliveryAction.failure}
        fallbackCode="fileNotDelivered"
      />
      <DeliveryButtons
        primaryMethod={null}
        busyMethod={templateAction.isRunning ? selectedMethod : null}
        saveLabel={t('customerImport.templateSave')}
        onPress={templateAction.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  text: { gap: SPACING.xs },
});

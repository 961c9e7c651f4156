import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { DeliveryMethod } from '../../hooks/useFileDelivery';

interface DeliveryButtonsProps {
  primaryMethod: DeliveryMethod | null;
  busyMethod?: DeliveryMethod | null;
  saveLabel?: string;
  onPress(method: DeliveryMethod): void;
}

export function DeliveryButtons({
  primaryMethod,
  busyMethod = null,
  saveLabel,
  onPress,
}: DeliveryButtonsProps): ReactNode {
  const { t } = useTranslation();
  const getMethodProps = (
    method: DeliveryMethod,
  ): Pick<ButtonProps, 'variant' | 'isBusy' | 'onPress'> => ({
    variant: method === primaryMethod ? 'primary' : 'secondary',
    isBusy: method === busyMethod,
    onPress: () => onPress(method),
  });
  return (
    <ButtonRow
      buttons={[
        {
          label: saveLabel ?? t('common.saveToFiles'),
          icon: Download,
          ...getMethodProps('save'),
        },
        { label: t('common.share'), icon: Share2, ...getMethodProps('share') },
      ]}
    />
  );
}

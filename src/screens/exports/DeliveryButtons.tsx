import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import { showToast } from '../../components/ToastHost';
import type { ExportRequest } from '../../files/exports/exportRequest';
import {
  useFileDelivery,
  type DeliveryMethod,
} from '../../hooks/useFileDelivery';
import type { OutputFile } from '../../services/types';

/** The method that the button which opened the export named. */
function getPrimaryMethod(request: ExportRequest): DeliveryMethod {
  if (request.kind === 'statusReport') {
    return request.delivery;
  }
  return request.kind === 'analysis' ? 'save' : 'share';
}

interface DeliveryButtonsProps {
  file: OutputFile;
  request: ExportRequest;
}

export function DeliveryButtons({
  file,
  request,
}: DeliveryButtonsProps): ReactNode {
  const { t } = useTranslation();
  // Sharing gets no confirmation: the share sheet does not report delivery.
  const deliveryAction = useFileDelivery(file, method => {
    if (method === 'save') {
      showToast(t('documentExport.saved'));
    }
  });
  const getMethodProps = (
    method: DeliveryMethod,
  ): Pick<ButtonProps, 'variant' | 'onPress'> => ({
    variant: method === getPrimaryMethod(request) ? 'primary' : 'secondary',
    onPress: () => deliveryAction.run(method),
  });
  return (
    <>
      <FailureNotice
        failure={deliveryAction.failure}
        fallbackCode="fileNotDelivered"
      />
      <ButtonRow
        buttons={[
          {
            label: t('common.saveToFiles'),
            icon: Download,
            ...getMethodProps('save'),
          },
          {
            label: t('common.share'),
            icon: Share2,
            ...getMethodProps('share'),
          },
        ]}
      />
    </>
  );
}

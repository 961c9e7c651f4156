import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { showToast } from '../../components/ToastHost';
import type { ExportRequest } from '../../files/exports/exportRequest';
import {
  useFileDelivery,
  type DeliveryMethod,
} from '../../hooks/useFileDelivery';
import type { OutputFile } from '../../services/types';
import { DeliveryButtons } from '../shared/DeliveryButtons';

/** The method that the button which opened the export named. */
function getPrimaryMethod(request: ExportRequest): DeliveryMethod {
  if (request.kind === 'statusReport') {
    return request.delivery;
  }
  return request.kind === 'analysis' ? 'save' : 'share';
}

interface ExportActionsProps {
  file: OutputFile;
  request: ExportRequest;
}

export function ExportActions({
  file,
  request,
}: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  // Sharing gets no confirmation: the share sheet does not report delivery.
  const deliveryAction = useFileDelivery(file, result => {
    if (result === 'saved') {
      showToast(t('documentExport.saved'));
    }
  });
  return (
    <>
      <FailureNotice
        failure={deliveryAction.failure}
        fallbackCode="fileNotDelivered"
      />
      <DeliveryButtons
        primaryMethod={getPrimaryMethod(request)}
        onPress={deliveryAction.run}
      />
    </>
  );
}

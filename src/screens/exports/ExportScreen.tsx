import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { getExportFormat } from '../../files/exports/exportRequest';
import type { ScreenProps } from '../../navigation/routes';
import { ProgressScreen } from '../shared/ProgressScreen';
import { ExportActions } from './ExportActions';
import { PdfReady } from './PdfReady';
import { useExportFile } from './useExportFile';

export function ExportScreen({
  route: { params: request },
}: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { file, hasFailed, retryExport } = useExportFile(request);
  const format = getExportFormat(request);
  const title = t(`documents.title.${request.kind}`);

  if (hasFailed) {
    return (
      <ScrollScreen
        header={<ScreenHeader title={title} />}
        footer={
          <Button
            label={t('common.tryAgain')}
            icon={RotateCcw}
            onPress={retryExport}
          />
        }
      >
        <StateView
          icon={TriangleAlert}
          subject="document"
          tone="warning"
          title={t('documentExport.failedTitle')}
          message={t('documentExport.failedMessage')}
        />
      </ScrollScreen>
    );
  }
  if (!file) {
    return (
      <ProgressScreen
        icon={format === 'pdf' ? FileText : FileSpreadsheet}
        title={t(`documentExport.preparing.${format}`)}
      />
    );
  }

  const exportActions = <ExportActions file={file} request={request} />;
  if (format === 'pdf') {
    return <PdfReady title={title} path={file.path} footer={exportActions} />;
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={exportActions}
    >
      <StateView
        icon={FileSpreadsheet}
        subject="document"
        title={t('documentExport.readyTitle')}
        message={t('documentExport.readyMessage')}
      >
        <Card>
          <AppText size="label" weight="semiBold" isCentered>
            {file.name}
          </AppText>
        </Card>
      </StateView>
    </ScrollScreen>
  );
}

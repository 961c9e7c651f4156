import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import {
  parseSpreadsheet,
  readDocumentBytes,
  type Spreadsheet,
} from '../../files/import/readSpreadsheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { ProgressScreen } from '../shared/ProgressScreen';
import { waitForPaint } from '../shared/waitForPaint';
import { describeImportFailure } from './describeImportFailure';
import { TemplateCard } from './TemplateCard';

export function FileStep({
  onRead,
}: {
  onRead(spreadsheet: Spreadsheet): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { documentPicker, fileSystem } = useServices();
  const [fileName, setFileName] = useState<string>();
  const pickAction = useAsyncAction(async () => {
    setFileName(undefined);
    const document = await documentPicker.pickDocument();
    if (document) {
      setFileName(document.name);
      const bytes = await readDocumentBytes(fileSystem, document);
      await waitForPaint();
      onRead(parseSpreadsheet(document.name, bytes));
    }
  });
  const { isRunning, failure } = pickAction;

  if (isRunning && fileName !== undefined) {
    return (
      <ProgressScreen
        icon={FileSpreadsheet}
        title={t('customerImport.readingTitle')}
      />
    );
  }
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('settings.importCustomers')}
          subtitle={fileName}
        />
      }
      footer={
        <Button
          label={t(
            failure ? 'common.pickAnotherFile' : 'customerImport.pickFile',
          )}
          icon={FolderOpen}
          isBusy={isRunning}
          onPress={pickAction.run}
        />
      }
    >
      {failure ? (
        <StateView
          icon={TriangleAlert}
          subject="document"
          tone="warning"
          title={t('customerImport.refusalTitle')}
          message={describeImportFailure(t, formatter, failure)}
        />
      ) : (
        <>
          <StateView
            icon={FileSpreadsheet}
            title={t('customerImport.startTitle')}
            message={t('customerImport.startMessage')}
          />
          <TemplateCard />
        </>
      )}
    </ScrollScreen>
  );
}

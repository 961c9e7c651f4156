import { useEffect, useEffectEvent, useState } from 'react';
import type { ExportFile } from '../../files/exports/createExportFile';
import type { ExportRequest } from '../../files/exports/exportRequest';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useLocalization } from '../../hooks/useLocalization';
import { usePreference } from '../../hooks/usePreference';
import { exportDocument } from '../../store/exports';
import { waitForPaint } from '../shared/waitForPaint';

interface ExportState {
  /** Null until the file has been written. */
  file: ExportFile | null;
  hasFailed: boolean;
  retryExport(): void;
}

/** Creates the file once the screen has mounted. */
export function useExportFile(request: ExportRequest): ExportState {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const companyName = useCompany().name;
  const [accent] = usePreference('accent');
  const [file, setFile] = useState<ExportFile | null>(null);
  const exportAction = useAsyncAction(async () => {
    // Building a document blocks the JavaScript thread.
    await waitForPaint();
    setFile(
      await dispatch(
        exportDocument(request, { ...localization, companyName, accent }),
      ),
    );
  });

  const startExport = useEffectEvent(exportAction.run);
  useEffect(() => {
    startExport();
  }, []);

  return {
    file,
    hasFailed: exportAction.failure !== null,
    retryExport: exportAction.run,
  };
}

import type { TFunction } from 'i18next';
import type { FileSystem, OutputFile } from '../../services/types';
import type * as TemplateWorkbook from './templateWorkbook';

export function getTemplateFile({ exportDirectory }: FileSystem): OutputFile {
  return {
    path: `${exportDirectory}/customers_template.xlsx`,
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}

export function writeTemplateFile(
  fileSystem: FileSystem,
  t: TFunction,
  isRightToLeft: boolean,
): Promise<void> {
  // Required on first use, which keeps SheetJS out of the launch.
  const {
    buildTemplate,
  }: typeof TemplateWorkbook = require('./templateWorkbook');
  return fileSystem.writeBytes(
    getTemplateFile(fileSystem).path,
    buildTemplate(t, isRightToLeft),
  );
}

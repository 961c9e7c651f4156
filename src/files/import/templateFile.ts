import type { TFunction } from 'i18next';
import { MIME_TYPES } from '../../domain/fileNames';
import type { FileSystem, OutputFile } from '../../services/types';
import { buildTemplate } from './templateWorkbook';

export function getTemplateFile({ exportDirectory }: FileSystem): OutputFile {
  return {
    path: `${exportDirectory}/customers_template.xlsx`,
    mimeType: MIME_TYPES.xlsx,
  };
}

export function writeTemplateFile(
  fileSystem: FileSystem,
  t: TFunction,
  isRightToLeft: boolean,
): Promise<void> {
  return fileSystem.writeBytes(
    getTemplateFile(fileSystem).path,
    buildTemplate(t, isRightToLeft),
  );
}

import { useState, type ReactNode } from 'react';
import { getFirstDateOfYear } from '../../domain/dates';
import type { ColumnMapping } from '../../files/import/columnMapping';
import type { ImportPreview } from '../../files/import/importPreview';
import type { Spreadsheet } from '../../files/import/readSpreadsheet';
import { useCompany } from '../../hooks/useCompany';
import { FileStep } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';

interface ImportDraft {
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
  preview?: ImportPreview;
}

export function CustomerImportScreen(): ReactNode {
  const { openYear } = useCompany();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [openingBalanceDate, setOpeningBalanceDate] = useState(
    getFirstDateOfYear(openYear),
  );

  if (draft === null) {
    return (
      <FileStep
        onRead={spreadsheet =>
          setDraft({ spreadsheet, mapping: spreadsheet.mapping })
        }
      />
    );
  }
  const { spreadsheet, mapping } = draft;
  if (draft.preview === undefined) {
    return (
      <MappingStep
        spreadsheet={spreadsheet}
        mapping={mapping}
        onChange={changedMapping =>
          setDraft({ spreadsheet, mapping: changedMapping })
        }
        onPreview={preview => setDraft({ spreadsheet, mapping, preview })}
        onPickAnotherFile={() => setDraft(null)}
      />
    );
  }
  return (
    <PreviewStep
      preview={draft.preview}
      openingBalanceDate={openingBalanceDate}
      onDateChange={setOpeningBalanceDate}
      onBack={() => setDraft({ spreadsheet, mapping })}
      onPickAnotherFile={() => setDraft(null)}
    />
  );
}

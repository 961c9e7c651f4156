import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ImportPreview } from '../../files/import/importPreview';
import { useFormatter } from '../../hooks/useFormatter';
import { formatCellText } from './cellText';

/** Names what could make the totals differ from what the user expects. */
export function PreviewWarnings({
  preview: { hasAmountColumn, currencyMarks, possibleTotalsRow },
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  const { currencyCode, currencySymbol } = useFormatter();
  const otherMarks = currencyMarks.filter(
    mark => mark.toUpperCase() !== currencyCode && mark !== currencySymbol,
  );
  return (
    <>
      {!hasAmountColumn && (
        <Notice tone="warning" message={t('customerImport.noAmountColumn')} />
      )}
      {otherMarks.length > 0 && (
        <Notice
          tone="warning"
          message={t('customerImport.otherCurrency', {
            marks: formatCellText(otherMarks.join(', ')),
            currencyCode,
          })}
        />
      )}
      {possibleTotalsRow && (
        <Notice
          tone="warning"
          message={t('customerImport.possibleTotalsRow', {
            name: formatCellText(possibleTotalsRow.name),
            rowNumber: possibleTotalsRow.rowNumber,
          })}
        />
      )}
    </>
  );
}

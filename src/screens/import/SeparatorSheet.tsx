import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import {
  parseAmountCell,
  type DecimalSeparator,
} from '../../files/import/amountCell';
import type { SeparatorDetection } from '../../files/import/decimalSeparator';
import { useFormatter } from '../../hooks/useFormatter';
import { formatCellText } from './cellText';

export const SEPARATOR_LABEL_KEYS = {
  '.': 'customerImport.separatorPoint',
  ',': 'customerImport.separatorComma',
} as const;

interface SeparatorSheetProps {
  detection: SeparatorDetection;
  onChange(separator: DecimalSeparator): void;
  onClose(): void;
}

/** Shows what one of the column's own cells becomes under each separator. */
export function SeparatorSheet({
  detection: { separator, sample },
  onChange,
  onClose,
}: SeparatorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const options = (['.', ','] as const).map(value => {
    const result = parseAmountCell({ text: sample }, value);
    return {
      value,
      // With nothing selected yet, the icon shows that the rows are choices.
      icon: separator === null ? Circle : undefined,
      label: t(SEPARATOR_LABEL_KEYS[value]),
      description:
        'amountMinor' in result
          ? t('customerImport.separatorReading', {
              amount: formatAmount(result.amountMinor),
            })
          : t('customerImport.separatorUnreadable'),
    };
  });
  return (
    <OptionSheet<DecimalSeparator | null>
      title={t('customerImport.separatorQuestion', {
        text: formatCellText(sample),
      })}
      options={options}
      value={separator}
      onChange={value => value && onChange(value)}
      onClose={onClose}
    />
  );
}

import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/Field';
import type { TransactionFormValues } from '../../domain/forms/transactionForm';
import { getSettlingPaymentType } from '../../domain/owedAmount';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { estimateAmountWidth } from '../../theme/textWidth';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_FONT_SIZE = 40;
const MIN_FONT_SIZE = 16;
// The screen's and the card's padding, on both sides, and room for the cursor.
const RESERVED_WIDTH = 84;
const CURSOR_WIDTH = 8;

interface AmountCardProps {
  form: UseFormReturn<TransactionFormValues>;
  isNew: boolean;
  baseBalanceMinor: number;
}

export function AmountCard({
  form,
  isNew,
  baseBalanceMinor,
}: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors, fonts, isRightToLeft } = useTheme();
  const {
    currencySymbol,
    isSymbolBeforeNumber,
    formatAmount,
    formatAmountInput,
  } = useFormatter();
  const windowWidth = useWindowDimensions().width;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'amount',
  });

  const placeholder = formatAmountInput(0);
  const visibleText = field.value || placeholder;
  const fittedFontSize =
    (windowWidth - RESERVED_WIDTH) /
    estimateAmountWidth(currencySymbol + visibleText, 1);
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(MAX_FONT_SIZE, Math.floor(fittedFontSize)),
  );
  const isSymbolOnLeft = isSymbolBeforeNumber !== isRightToLeft;

  function settleInFull(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('type', getSettlingPaymentType(baseBalanceMinor), options);
    form.setValue('amount', formatAmountInput(baseBalanceMinor), options);
  }

  return (
    <Card
      style={[styles.card, fieldState.error && { borderColor: colors.payable }]}
    >
      <AppText size="label" color="textMuted">
        {t('ledger.amount')}
      </AppText>
      <Pressable
        accessible={false}
        onPress={() => form.setFocus('amount')}
        style={[styles.amountLine, !isSymbolBeforeNumber && styles.symbolLast]}
      >
        <AppText
          size={fontSize}
          weight="bold"
          color="textMuted"
          allowFontScaling={false}
        >
          {currencySymbol}
        </AppText>
        <View style={styles.inputFrame}>
          {/* An invisible copy of the text gives the input its width. */}
          <AppText
            aria-hidden
            size={fontSize}
            weight="bold"
            isTabular
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.measuredText}
          >
            {visibleText}
          </AppText>
          <AppTextInput
            ref={field.ref}
            aria-label={t('ledger.amount')}
            accessibilityHint={fieldState.error?.message}
            value={field.value}
            placeholder={placeholder}
            onChangeText={field.onChange}
            onBlur={field.value === '' ? undefined : field.onBlur}
            inputMode="decimal"
            autoFocus={isNew}
            isLeftToRight
            allowFontScaling={false}
            style={[
              styles.input,
              fonts.bold,
              isSymbolOnLeft ? styles.leftAligned : styles.rightAligned,
              { fontSize },
            ]}
          />
        </View>
      </Pressable>
      {fieldState.error?.message !== undefined && (
        <FieldError isCentered message={fieldState.error.message} />
      )}
      {isNew && baseBalanceMinor !== 0 && (
        <Chip
          isHighlighted
          label={t('transactionForm.settleInFull', {
            amount: formatAmount(Math.abs(baseBalanceMinor)),
          })}
          onPress={settleInFull}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, alignItems: 'center' },
  amountLine: {
    alignSelf: 'stretch',
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  symbolLast: { flexDirection: 'row-reverse' },
  inputFrame: { flexShrink: 1 },
  measuredText: { opacity: 0, paddingHorizontal: CURSOR_WIDTH / 2 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontVariant: ['tabular-nums'],
  },
  // The typed digits stay next to the symbol, whichever side it is on.
  leftAligned: { textAlign: 'left' },
  rightAligned: { textAlign: 'right' },
});

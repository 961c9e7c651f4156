import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { OptionRow, type OptionContent } from './OptionRow';

export interface Option<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A single-choice list that closes when an option is chosen. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={optionValue === value}
            onPress={() => {
              onChange(optionValue);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

export type SegmentedControlProps<Value extends string | number> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getValueLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control border border-border bg-surface p-1"
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            className={`min-h-11 min-w-11 max-w-full grow items-center justify-center rounded-chip px-1.5 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
          >
            <Text
              variant="bodyBold"
              tone={isSelected ? 'onAccent' : 'textMuted'}
              className="text-center"
            >
              {getValueLabel(value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

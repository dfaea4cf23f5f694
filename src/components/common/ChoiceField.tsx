import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { Text } from './Text';

/** A segmented control under its visible label. `detail` describes the selected value. */
export function ChoiceField<Value extends string | number>({
  detail,
  ...controlProps
}: SegmentedControlProps<Value> & { detail?: string }): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading">{controlProps.label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

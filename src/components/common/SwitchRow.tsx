import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ListItemContent, type ListItemContentProps } from './ListItemContent';

type SwitchRowProps = ListItemContentProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so its touch target is larger than a platform switch's. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const trackClassName = isOn ? 'items-end bg-primary' : 'items-start bg-outline';

  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <ListItemContent {...content} />
      <View className={`w-[52px] rounded-full p-0.5 ${trackClassName}`}>
        <View className="h-7 w-7 rounded-full bg-onAccent" />
      </View>
    </Pressable>
  );
}

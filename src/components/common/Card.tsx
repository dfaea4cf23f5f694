import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

type CardProps = { title?: string; className?: string; children: ReactNode };

export function Card({ title, className = 'gap-3 p-4', children }: CardProps): ReactElement {
  return (
    <View className={`rounded-card border border-border bg-surface ${className}`}>
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

type PressableCardProps = {
  label: string;
  onPress: () => void;
  className: string;
  isHighlighted?: boolean;
  children: ReactNode;
};

export function PressableCard({
  label,
  onPress,
  className,
  isHighlighted = false,
  children,
}: PressableCardProps): ReactElement {
  const borderClassName = isHighlighted ? 'border-2 border-primary' : 'border border-border';

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`overflow-hidden rounded-card bg-surface active:opacity-70 ${borderClassName} ${className}`}
    >
      {children}
    </Pressable>
  );
}

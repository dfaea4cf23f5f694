import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Signal } from '@/domain/signals/signals';

import { Text } from '../common/Text';

type SignalTileProps = { signal: Signal; isSmall?: boolean };

/** A signal's name in large type. */
export function SignalTile({ signal, isSmall = false }: SignalTileProps): ReactElement {
  const characterVariant = isSmall ? 'signal' : 'display';

  return (
    <View
      className={`items-center justify-center rounded-card bg-primaryTint px-2 ${isSmall ? 'h-14 min-w-14' : 'h-20 min-w-20'}`}
    >
      <Text variant={signal.kind === 'control' ? 'fixedHeading' : characterVariant} tone="primary">
        {signal.id}
      </Text>
    </View>
  );
}

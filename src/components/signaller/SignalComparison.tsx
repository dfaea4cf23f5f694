import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Signal } from '@/domain/signals/signals';

import { Text, type Tone } from '../common/Text';
import { SignalThumbnail } from './SignalThumbnail';

function LabelledThumbnail({ signal, tone }: { signal: Signal; tone: Tone }): ReactElement {
  // A control signal's name is too wide for the row, so it goes under the thumbnail.
  const isControl = signal.kind === 'control';
  const rowClassName = tone === 'danger' ? 'flex-row-reverse gap-2' : 'flex-row gap-2';

  return (
    <View className={`items-center ${isControl ? 'gap-0.5' : rowClassName}`}>
      <View className="w-[72px] overflow-hidden rounded-chip">
        <SignalThumbnail pose={signal} />
      </View>
      <Text variant={isControl ? 'fixedCaptionBold' : 'fixedHeading'} tone={tone}>
        {signal.id}
      </Text>
    </View>
  );
}

export type SignalComparisonProps = {
  signal: Signal;
  /** Joins the two signals, as in "M, you picked, L". */
  caption: string;
  otherSignal?: Signal;
};

/** A signal beside the one that it was mistaken for. */
export function SignalComparison({
  signal,
  caption,
  otherSignal,
}: SignalComparisonProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[signal.id, caption, otherSignal?.id].filter(Boolean).join(', ')}
      className="flex-row items-center gap-1"
    >
      <LabelledThumbnail signal={signal} tone="text" />
      <Text variant="fixedCaption" tone="textMuted" className="flex-1 text-center">
        {caption}
      </Text>
      {otherSignal && <LabelledThumbnail signal={otherSignal} tone="danger" />}
    </View>
  );
}

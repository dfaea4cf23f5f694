import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Signal } from '@/domain/signals/signals';
import { signalStrings } from '@/strings/signals';
import { usePageLayout } from '@/theme/usePageLayout';

import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { SignalTile } from './SignalTile';

type SignalSummaryProps = { signal: Signal; isHintVisible: boolean };

/** A signal's name, arm positions, mnemonic and meaning. */
export function SignalSummary({ signal, isHintVisible }: SignalSummaryProps): ReactElement {
  const { isLargeText, isShortWindow } = usePageLayout();
  const meaning = signalStrings.getMeaning(signal);
  const textVariant = isShortWindow ? 'caption' : 'body';

  return (
    <Card className="min-h-[124px] justify-center gap-2 p-3">
      <View className={isLargeText ? 'items-start gap-3' : 'flex-row items-center gap-3'}>
        <SignalTile signal={signal} isSmall={isShortWindow} />
        <View className="shrink gap-0.5">
          <Text variant="bodyBold">{signalStrings.describeArms(signal)}</Text>
          {isHintVisible && (
            <Text variant={textVariant} tone="textMuted">
              {signal.hint}
            </Text>
          )}
        </View>
      </View>
      {meaning !== undefined && (
        <Text variant="captionBold" tone="primary">
          {meaning}
        </Text>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { sendStrings } from '@/strings/send';
import { signalStrings } from '@/strings/signals';

import { isCorrectAttempt, type SendAttempt } from '../sendStore';

type AttemptTextProps = { attempt: SendAttempt; isPoseVisible: boolean };

function describeAttempt({ target, verdict }: SendAttempt, isPoseVisible: boolean): string {
  return verdict
    ? sendStrings.formatVerdict(target, verdict, isPoseVisible)
    : sendStrings.formatShown(target);
}

function AttemptText({ attempt, isPoseVisible }: AttemptTextProps): ReactElement {
  const { target, verdict } = attempt;
  const isCorrect = isCorrectAttempt(attempt);
  const tone = isCorrect ? 'success' : 'danger';

  useAnnouncement(
    `${describeAttempt(attempt, true)}. ${target.id}: ${signalStrings.describeArms(target)}`,
  );

  return (
    <>
      {verdict && <Icon name={isCorrect ? 'correct' : 'wrong'} tone={tone} />}
      <Text variant="bodyBold" tone={verdict ? tone : 'text'} className="shrink text-center">
        {describeAttempt(attempt, isPoseVisible)}
      </Text>
    </>
  );
}

type VerdictLineProps = { attempt?: SendAttempt; isPoseVisible: boolean };

/** The instructions before an attempt, and its outcome afterwards. */
export function VerdictLine({ attempt, isPoseVisible }: VerdictLineProps): ReactElement {
  return (
    <View className="min-h-6 flex-row items-center justify-center gap-1.5">
      {attempt ? (
        <AttemptText attempt={attempt} isPoseVisible={isPoseVisible} />
      ) : (
        <Text variant="caption" tone="textMuted" className="shrink text-center">
          {sendStrings.instructions}
        </Text>
      )}
    </View>
  );
}

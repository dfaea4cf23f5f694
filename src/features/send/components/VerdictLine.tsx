import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { sendStrings } from '@/strings/send';
import { signalStrings } from '@/strings/signals';

import { isCorrectAttempt, type SendAttempt } from '../sendStore';

function AttemptText({ attempt }: { attempt: SendAttempt }): ReactElement {
  const { target, verdict } = attempt;
  const isCorrect = isCorrectAttempt(attempt);
  const tone = isCorrect ? 'success' : 'danger';
  const text = verdict
    ? sendStrings.formatVerdict(target, verdict)
    : sendStrings.formatShown(target);

  useAnnouncement(`${text}. ${target.id}: ${signalStrings.describeArms(target)}`);

  return (
    <>
      {verdict && <Icon name={isCorrect ? 'correct' : 'wrong'} tone={tone} />}
      <Text variant="bodyBold" tone={verdict ? tone : 'text'} className="shrink text-center">
        {text}
      </Text>
    </>
  );
}

/** The instructions before an attempt, and its outcome afterwards. */
export function VerdictLine({ attempt }: { attempt?: SendAttempt }): ReactElement {
  return (
    <View className="min-h-6 flex-row items-center justify-center gap-1.5">
      {attempt ? (
        <AttemptText attempt={attempt} />
      ) : (
        <Text variant="caption" tone="textMuted" className="shrink text-center">
          {sendStrings.instructions}
        </Text>
      )}
    </View>
  );
}

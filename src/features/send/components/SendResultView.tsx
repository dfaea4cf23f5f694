import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ResultSummary } from '@/components/quiz/ResultSummary';
import type { SignalComparisonProps } from '@/components/signaller/SignalComparison';
import { isPassingScore } from '@/domain/quiz/score';
import { goHome } from '@/hooks/navigation';
import { commonStrings } from '@/strings/common';
import { sendStrings } from '@/strings/send';

import { getSendScore, isCorrectAttempt, type SendAttempt } from '../sendStore';

function describeMistake({ target, verdict }: SendAttempt): SignalComparisonProps {
  if (!verdict) return { signal: target, caption: sendStrings.shown };
  return 'sentSignal' in verdict
    ? { signal: target, caption: sendStrings.youSent, otherSignal: verdict.sentSignal }
    : { signal: target, caption: sendStrings.noSignalSent };
}

type SendResultViewProps = { attempts: readonly SendAttempt[]; onRestart: () => void };

export function SendResultView({ attempts, onRestart }: SendResultViewProps): ReactElement {
  const score = getSendScore(attempts);

  return (
    <Screen
      header={<ScreenHeader title={sendStrings.title} exitIcon="close" onExit={goHome} />}
      footer={
        <Row>
          <Button label={commonStrings.home} variant="outline" icon="home" onPress={goHome} />
          <Button label={sendStrings.sendAgain} onPress={onRestart} />
        </Row>
      }
    >
      <ResultSummary
        score={score}
        {...(isPassingScore(score) ? sendStrings.goodResult : sendStrings.lowResult)}
        mistakes={attempts.filter((attempt) => !isCorrectAttempt(attempt)).map(describeMistake)}
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SideLabels } from '@/components/signaller/SideLabels';
import { SignalTile } from '@/components/signaller/SignalTile';
import { Stage } from '@/components/signaller/Stage';
import { ViewpointControl } from '@/components/signaller/ViewpointControl';
import { getItemAt } from '@/domain/collections';
import { isSamePose, REST_POSE, type Viewpoint } from '@/domain/signals/pose';
import { goBack } from '@/hooks/navigation';
import { commonStrings } from '@/strings/common';
import { sendStrings } from '@/strings/send';

import { isCorrectAttempt, type SendState } from '../sendStore';
import { FlagPad } from './FlagPad';
import { VerdictLine } from './VerdictLine';

const DRAG_TRANSITION_MS = 100;
const MIN_STAGE_HEIGHT = 200;

export function PosingView({ send }: { send: SendState }): ReactElement {
  const { targets, targetIndex, phase, pose, attempts } = send;
  const [viewpoint, setViewpoint] = useState<Viewpoint>('back');
  const target = getItemAt(targets, targetIndex);
  const attempt = attempts[targetIndex];
  const prompt = sendStrings.prompts[target.kind];
  const isCorrectionVisible =
    phase === 'solution' && attempt?.verdict && !isCorrectAttempt(attempt);

  useAnnouncement(`${prompt} ${target.id}`);

  return (
    <Screen
      scrollResetKey={targetIndex}
      header={
        <>
          <ScreenHeader
            title={sendStrings.title}
            subtitle={sendStrings.formatPosition(targetIndex, targets.length)}
            exitIcon="close"
            onExit={goBack}
          />
          <StepBar
            stepCount={targets.length}
            states={attempts.map((item) => (isCorrectAttempt(item) ? 'correct' : 'wrong'))}
          />
        </>
      }
      stage={
        <View className="grow gap-2">
          <View accessible className="flex-row items-center justify-center gap-3">
            <Text variant="fixedHeading">{prompt}</Text>
            <SignalTile signal={target} isSmall />
          </View>
          <Stage
            pose={pose}
            viewpoint={viewpoint}
            transitionMs={phase === 'posing' ? DRAG_TRANSITION_MS : undefined}
            minHeight={MIN_STAGE_HEIGHT}
            renderFigureOverlay={(figureSize) => (
              <FlagPad send={send} viewpoint={viewpoint} figureSize={figureSize} />
            )}
            topStart={
              isCorrectionVisible && (
                <Badge label={sendStrings.formatShown(target)} variant="raised" />
              )
            }
            bottom={<SideLabels viewpoint={viewpoint} />}
          />
        </View>
      }
      footer={
        <Row>
          <Button
            label={sendStrings.showMe}
            variant="outline"
            isDisabled={phase !== 'posing'}
            onPress={send.showSolution}
          />
          {phase === 'posing' ? (
            <Button
              label={sendStrings.check}
              isDisabled={isSamePose(pose, REST_POSE)}
              onPress={send.checkPose}
            />
          ) : (
            <Button
              label={attempts.length === targets.length ? sendStrings.finish : commonStrings.next}
              trailingIcon="next"
              isDisabled={phase === 'wrongPose'}
              onPress={send.advanceTarget}
            />
          )}
        </Row>
      }
    >
      <VerdictLine attempt={attempt} isPoseVisible={!isCorrectionVisible} />
      <ViewpointControl viewpoint={viewpoint} onChange={setViewpoint} />
    </Screen>
  );
}

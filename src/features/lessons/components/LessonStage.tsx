import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { PositionMarkers } from '@/components/signaller/PositionMarkers';
import { SideLabels } from '@/components/signaller/SideLabels';
import { Stage } from '@/components/signaller/Stage';
import { REST_POSE } from '@/domain/signals/pose';
import type { Signal } from '@/domain/signals/signals';
import { useRestartKey } from '@/hooks/useRestartKey';
import { commonStrings } from '@/strings/common';
import { lessonStrings } from '@/strings/lessons';

const MIN_STAGE_HEIGHT = 210;
const BUTTON_INSET = 44;
const MARKER_RADIUS = 5;

type LessonStageProps = { signal: Signal; onSkip?: () => void };

export function LessonStage({ signal, onSkip }: LessonStageProps): ReactElement {
  const [figureKey, replayTransition] = useRestartKey();

  return (
    <Stage
      pose={signal}
      initialPose={REST_POSE}
      figureKey={figureKey}
      minHeight={MIN_STAGE_HEIGHT}
      topInset={BUTTON_INSET}
      renderFigureOverlay={() => <PositionMarkers radius={MARKER_RADIUS} />}
      topStart={
        <Button
          label={commonStrings.replay}
          variant="raised"
          size="stagePill"
          icon="replay"
          onPress={replayTransition}
        />
      }
      topEnd={
        onSkip && (
          <Button
            label={lessonStrings.skipToQuiz}
            variant="raised"
            size="stagePill"
            onPress={onSkip}
          />
        )
      }
      bottom={<SideLabels viewpoint="front" />}
    />
  );
}

import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Text } from '@/components/common/Text';
import { SideLabels } from '@/components/signaller/SideLabels';
import { SignalSummary } from '@/components/signaller/SignalSummary';
import { Stage } from '@/components/signaller/Stage';
import { ViewpointControl } from '@/components/signaller/ViewpointControl';
import { REST_POSE, type Viewpoint } from '@/domain/signals/pose';
import { goBack } from '@/hooks/navigation';
import { chartStrings } from '@/strings/chart';
import { signalStrings } from '@/strings/signals';

import type { ChartEntry } from '../chartEntries';
import { SimilarSignals } from '../components/SimilarSignals';

const MIN_STAGE_HEIGHT = 260;

export function SignalDetailScreen({ entry }: { entry: ChartEntry }): ReactElement {
  const [viewpoint, setViewpoint] = useState<Viewpoint>('front');
  const { id, name, pose, signal, meaning } = entry;

  return (
    <Screen
      scrollResetKey={id}
      header={
        <ScreenHeader
          title={chartStrings.formatDetailTitle(name, signal?.kind)}
          subtitle={chartStrings.title}
          exitIcon="back"
          onExit={goBack}
        />
      }
      stage={
        <Stage
          pose={pose}
          initialPose={REST_POSE}
          viewpoint={viewpoint}
          minHeight={MIN_STAGE_HEIGHT}
          bottom={<SideLabels viewpoint={viewpoint} />}
        />
      }
    >
      <ViewpointControl viewpoint={viewpoint} onChange={setViewpoint} />
      {signal ? (
        <>
          <SignalSummary signal={signal} isHintVisible />
          {viewpoint === 'back' && <Notice text={chartStrings.yourViewNote} accent="primary" />}
          <SimilarSignals signal={signal} />
        </>
      ) : (
        <Card title={signalStrings.describeArms(pose)}>
          <Text tone="textMuted">{meaning}</Text>
        </Card>
      )}
    </Screen>
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import {
  ARMS,
  DEGREES_PER_POSITION,
  getOutwardPosition,
  type Arm,
  type Pose,
} from '@/domain/signals/pose';

import {
  ArmArtwork,
  BodyArtwork,
  ClothArtwork,
  CrossingSleeveArtwork,
  HeadArtwork,
  Outline,
} from './artwork';
import {
  ARTWORK_SIZE,
  CENTER_X,
  getArmPlacement,
  getArmSide,
  SHOULDER_OFFSET_X,
  SHOULDER_Y,
} from './geometry';

const VIEW_BOX = `-10 -10 ${ARTWORK_SIZE + 20} ${ARTWORK_SIZE + 20}`;

function StaticArm({ pose, arm }: { pose: Pose; arm: Arm }): ReactElement {
  const side = getArmSide(arm, 'front');
  const { x, y, rotationDegrees, clothScaleX, crossingFraction } = getArmPlacement(
    getOutwardPosition(pose, arm) * DEGREES_PER_POSITION,
    side,
  );
  const shoulderX = CENTER_X - side * SHOULDER_OFFSET_X;

  return (
    <>
      {crossingFraction > 0 && (
        <G transform={`translate(${shoulderX} ${SHOULDER_Y}) scale(${side} 1)`}>
          <CrossingSleeveArtwork />
        </G>
      )}
      <G
        transform={`translate(${CENTER_X + x} ${SHOULDER_Y + y}) rotate(${rotationDegrees}) scale(${clothScaleX} 1)`}
      >
        <ClothArtwork />
        <ArmArtwork />
      </G>
    </>
  );
}

/**
 * A square, static figure in the reader's view that fills its parent's width. It is decorative: the
 * parent supplies the accessible name.
 */
export const SignalThumbnail = memo(function SignalThumbnail({
  pose,
}: {
  pose: Pose;
}): ReactElement {
  return (
    <View testID="signaller" className="aspect-square w-full bg-sky">
      <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
        <Outline>
          <BodyArtwork viewpoint="front" />
          {ARMS.map((arm) => (
            <StaticArm key={arm} pose={pose} arm={arm} />
          ))}
          <HeadArtwork viewpoint="front" />
        </Outline>
      </Svg>
    </View>
  );
});

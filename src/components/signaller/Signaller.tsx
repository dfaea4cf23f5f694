import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ARMS, getOutwardPosition, type Pose, type Viewpoint } from '@/domain/signals/pose';
import { MAX_TRANSITION_MS } from '@/domain/transmission/timeline';
import { signalStrings } from '@/strings/signals';

import { AnimatedArm } from './AnimatedArm';
import { BodyArtwork, HeadArtwork, Outline } from './artwork';
import { ARTWORK_SIZE } from './geometry';

type StaticLayerProps = { Artwork: typeof BodyArtwork; viewpoint: Viewpoint };

const StaticLayer = memo(function StaticLayer({
  Artwork,
  viewpoint,
}: StaticLayerProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Outline>
        <Artwork viewpoint={viewpoint} />
      </Outline>
    </Svg>
  );
});

export type SignallerProps = {
  pose: Pose;
  /** The pose that the arms leave on mount. By default they start in `pose`. */
  initialPose?: Pose;
  viewpoint?: Viewpoint;
  transitionMs?: number;
  /** Side of the square that contains the figure in every pose. */
  size: number;
};

/** The animated figure. The arms move to each new `pose` on the UI thread. */
export const Signaller = memo(function Signaller({
  pose,
  initialPose = pose,
  viewpoint = 'front',
  transitionMs = MAX_TRANSITION_MS,
  size,
}: SignallerProps): ReactElement {
  return (
    <View
      testID="signaller"
      accessible
      role="img"
      aria-label={signalStrings.describeFigure(pose)}
      style={{ width: size, height: size }}
    >
      <StaticLayer Artwork={BodyArtwork} viewpoint={viewpoint} />
      {ARMS.map((arm) => (
        <AnimatedArm
          key={arm}
          arm={arm}
          viewpoint={viewpoint}
          initialOutwardPosition={getOutwardPosition(initialPose, arm)}
          outwardPosition={getOutwardPosition(pose, arm)}
          transitionMs={transitionMs}
          scale={size / ARTWORK_SIZE}
        />
      ))}
      <StaticLayer Artwork={HeadArtwork} viewpoint={viewpoint} />
    </View>
  );
});

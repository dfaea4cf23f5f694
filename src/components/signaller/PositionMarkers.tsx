import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { DEGREES_PER_POSITION, POSITIONS } from '@/domain/signals/pose';
import { artworkColors } from '@/theme/colors';

import { ARM_LENGTH, ARTWORK_SIZE, CENTER_X, SHOULDER_OFFSET_X, SHOULDER_Y } from './geometry';

/** Marks where the staff points in each position except down, which the feet would cover. */
export const PositionMarkers = memo(function PositionMarkers({
  radius,
}: {
  radius: number;
}): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
        {POSITIONS.slice(1).map((position) => {
          const radians = (position * DEGREES_PER_POSITION * Math.PI) / 180;
          const shoulderX = CENTER_X + Math.sign(position - 4) * SHOULDER_OFFSET_X;
          const distance = ARM_LENGTH - radius;
          return (
            <Circle
              key={position}
              cx={shoulderX - distance * Math.sin(radians)}
              cy={SHOULDER_Y + distance * Math.cos(radians)}
              r={radius}
              fill={artworkColors.blue}
              fillOpacity={0.35}
            />
          );
        })}
      </Svg>
    </View>
  );
});

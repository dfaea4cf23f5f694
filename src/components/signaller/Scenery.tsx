import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/useThemeColors';

const CLOUD_PATH = 'M13 40a13 13 0 0 1 3-25.6a17 17 0 0 1 32-3a14.5 14.5 0 0 1 5 28.6Z';

function Cloud({ width }: { width: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg width={width} height={width * 0.6} viewBox="-1 0 67 40">
      <Path d={CLOUD_PATH} fill={colors.cloud} />
    </Svg>
  );
}

type SceneryProps = {
  figureSize: number;
  /** Distance from the bottom of the stage to the bottom of the figure. */
  figureOffset: number;
};

/** Clouds, sea and sand, in proportion to the figure. */
export const Scenery = memo(function Scenery({
  figureSize,
  figureOffset,
}: SceneryProps): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0">
      <View className="flex-1 flex-row justify-between px-[7%]">
        <View style={{ marginTop: figureSize * 0.3 }}>
          <Cloud width={figureSize * 0.12} />
        </View>
        <View style={{ marginTop: figureSize * 0.18 }}>
          <Cloud width={figureSize * 0.18} />
        </View>
      </View>
      <View className="bg-sea" style={{ height: figureSize * 0.12 }} />
      <View className="bg-sand" style={{ height: figureSize * 0.15 + figureOffset }} />
    </View>
  );
});

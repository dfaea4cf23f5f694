import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from '@/components/common/ScreenFrame';
import type { Player } from '@/domain/games/twoPlayerMatch';

const TOP_HALF_STYLE = { transform: [{ rotate: '180deg' }] };

type SplitLayoutProps = Pick<ScreenFrameProps, 'onStartShouldSetResponderCapture'> & {
  renderHalf: (player: Player) => ReactNode;
  divider: ReactNode;
};

/** The top half is rotated and never flipped: a flip would turn most letters into other letters. */
export function SplitLayout({
  renderHalf,
  divider,
  ...frameProps
}: SplitLayoutProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <View className="flex-1 gap-1 px-4 py-2">
        <View testID="player-top" className="flex-1 gap-2" style={TOP_HALF_STYLE}>
          {renderHalf('top')}
        </View>
        {divider}
        <View testID="player-bottom" className="flex-1 gap-2">
          {renderHalf('bottom')}
        </View>
      </View>
    </ScreenFrame>
  );
}

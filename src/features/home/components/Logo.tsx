import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { artworkColors as colors } from '@/theme/colors';

const FLAG_TRANSFORMS = [
  'translate(548 832) rotate(12)',
  'translate(476 832) scale(-1 1) rotate(12)',
];

/** The app icon's mark, simplified for a small size. */
export function Logo(): ReactElement {
  return (
    <Svg aria-hidden width={44} height={44} viewBox="-64 -64 1152 1152">
      <Rect x={-64} y={-64} width={1152} height={1152} rx={330} fill={colors.blue} />
      {FLAG_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} stroke={colors.white} strokeLinejoin="round">
          <Path d="M0-590H304V-288H0Z" fill={colors.yellow} strokeWidth={24} />
          <Path d="M0-578H292L0-300Z" fill={colors.red} stroke="none" />
          <Path d="M0 0V-644" strokeWidth={48} strokeLinecap="round" />
        </G>
      ))}
    </Svg>
  );
}

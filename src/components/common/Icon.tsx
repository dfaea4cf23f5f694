import { Feather } from '@react-native-vector-icons/feather';
import { memo, type ReactElement } from 'react';

import { iconGlyphs, type IconName } from '@/theme/icons';
import { useThemeColors } from '@/theme/useThemeColors';

import type { Tone } from './Text';

type IconProps = { name: IconName; tone?: Tone; size?: number };

/** A decorative icon. The control that contains it supplies the accessible name. */
export const Icon = memo(function Icon({
  name,
  tone = 'text',
  size = 20,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Feather aria-hidden name={iconGlyphs[name]} size={size} color={colors[tone]} />;
});

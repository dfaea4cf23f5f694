import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getPercentage, isPassingScore, type Score } from '@/domain/quiz/score';
import { commonStrings } from '@/strings/common';
import { usePageLayout } from '@/theme/usePageLayout';
import { useThemeColors } from '@/theme/useThemeColors';

import { Text } from '../common/Text';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none' };

export function ScoreRing({ score }: { score: Score }): ReactElement {
  const colors = useThemeColors();
  const { isShortWindow } = usePageLayout();
  const percentage = getPercentage(score);
  const size = isShortWindow ? 124 : 168;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg
        aria-hidden
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...RING_PROPS} stroke={colors.border} />
        {percentage > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={isPassingScore(score) ? colors.success : colors.warning}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text variant={isShortWindow ? 'fixedTitle' : 'signal'}>
        {commonStrings.formatPercentage(percentage)}
      </Text>
      <Text variant="fixedCaption" tone="textMuted">
        {commonStrings.formatScore(score)}
      </Text>
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { Player } from '@/domain/games/twoPlayerMatch';
import { twoPlayerStrings } from '@/strings/games';
import { tintClassNames, type Accent } from '@/theme/accents';
import { usePageLayout } from '@/theme/usePageLayout';

const PLAYER_ACCENTS: Record<Player, Accent> = { bottom: 'primary', top: 'secondary' };

type ScorePanelProps = { player: Player; score: number; statusText?: string };

export const ScorePanel = memo(function ScorePanel({
  player,
  score,
  statusText,
}: ScorePanelProps): ReactElement {
  const { isShortWindow } = usePageLayout();
  const accent = PLAYER_ACCENTS[player];

  return (
    <View
      accessible
      className={`w-[36%] items-center justify-center rounded-panel ${tintClassNames[accent]}`}
    >
      <Text role="heading" variant="fixedLabel" tone={accent}>
        {twoPlayerStrings.playerNames[player]}
      </Text>
      <Text testID="player-score" variant={isShortWindow ? 'signal' : 'display'} tone={accent}>
        {score}
      </Text>
      <Text variant="fixedCaption" tone={accent}>
        {twoPlayerStrings.scoreTarget}
      </Text>
      <View className="h-6 justify-end">
        <Text variant="fixedCaptionBold">{statusText}</Text>
      </View>
    </View>
  );
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconChip } from '@/components/common/IconChip';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { WINNING_SCORE } from '@/domain/games/twoPlayerMatch';
import { useProgress } from '@/state/progressContext';
import { timedGameStrings, twoPlayerStrings } from '@/strings/games';
import { homeStrings } from '@/strings/home';
import { practiceStrings } from '@/strings/practice';
import type { Accent } from '@/theme/accents';
import type { IconName } from '@/theme/icons';

type TileProps = {
  title: string;
  description: string;
  icon: IconName;
  accent: Accent;
  href: string;
  isWide?: boolean;
};

function Tile({ title, description, icon, accent, href, isWide = false }: TileProps): ReactElement {
  return (
    <PressableCard
      label={`${title}, ${description}`}
      onPress={() => router.navigate(href)}
      className={`gap-3 p-3 ${isWide ? 'flex-row items-center' : 'grow'}`}
    >
      <IconChip icon={icon} accent={accent} />
      <View className="shrink grow">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="textMuted">
          {description}
        </Text>
      </View>
      {isWide && <Icon name="next" tone="textMuted" />}
    </PressableCard>
  );
}

export function ActivityTiles(): ReactElement {
  const bestScore = useProgress((state) => state.gameRecord.bestScore);

  return (
    <>
      <Tile
        isWide
        title={practiceStrings.title}
        description={homeStrings.practiceDescription}
        icon="practice"
        accent="secondary"
        href="/practice"
      />
      <Row>
        <Tile
          title={timedGameStrings.title}
          description={homeStrings.formatBestScore(bestScore)}
          icon="timedGame"
          accent="warning"
          href="/timed-game"
        />
        <Tile
          title={twoPlayerStrings.title}
          description={homeStrings.formatWinningScore(WINNING_SCORE)}
          icon="twoPlayer"
          accent="danger"
          href="/two-player"
        />
      </Row>
    </>
  );
}

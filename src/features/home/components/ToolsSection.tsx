import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { countSignalsAtLevel } from '@/domain/records/charStats';
import { useProgress } from '@/state/progressContext';
import { homeStrings } from '@/strings/home';
import type { IconName } from '@/theme/icons';
import { usePageLayout } from '@/theme/usePageLayout';

const TOOLS: readonly { label: string; icon: IconName; href: string }[] = [
  { label: homeStrings.chart, icon: 'chart', href: '/chart' },
  { label: homeStrings.send, icon: 'send', href: '/send' },
  { label: homeStrings.message, icon: 'message', href: '/message' },
  { label: homeStrings.progress, icon: 'progress', href: '/progress' },
];

export function ToolsSection(): ReactElement {
  const weakCount = useProgress((state) => countSignalsAtLevel(state.charStats, 'weak'));
  const { isLargeText } = usePageLayout();

  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {homeStrings.tools}
        </Text>
        {weakCount > 0 && (
          <Button
            label={homeStrings.formatReviewLink(weakCount)}
            variant="tinted"
            size="pill"
            icon="review"
            onPress={() => router.navigate('/review')}
          />
        )}
      </View>
      <Grid columnCount={isLargeText ? 2 : TOOLS.length} gap={8}>
        {TOOLS.map(({ label, icon, href }) => (
          <Pressable
            key={href}
            role="button"
            aria-label={label}
            onPress={() => router.navigate(href)}
            className="items-center gap-1.5 active:opacity-70"
          >
            <View className="h-14 w-14 items-center justify-center rounded-full border border-border bg-surface">
              <Icon name={icon} tone="primary" size={22} />
            </View>
            <Text variant="captionBold">{label}</Text>
          </Pressable>
        ))}
      </Grid>
    </View>
  );
}

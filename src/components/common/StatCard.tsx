import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/theme/accents';
import type { IconName } from '@/theme/icons';

import { Card } from './Card';
import { IconChip } from './IconChip';
import { Text } from './Text';

type StatCardProps = { label: string; value: string; icon: IconName; accent: Accent };

export function StatCard({ label, value, icon, accent }: StatCardProps): ReactElement {
  return (
    <Card className="grow gap-2 p-3">
      <IconChip icon={icon} accent={accent} />
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <Text variant="title">{value}</Text>
        <Text variant="caption" tone="textMuted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

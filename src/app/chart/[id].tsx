import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { findChartEntry } from '@/features/chart/chartEntries';
import { SignalDetailScreen } from '@/features/chart/screens/SignalDetailScreen';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';

export default function SignalDetailRoute(): ReactElement {
  const entry = findChartEntry(useLocalSearchParams().id);
  return entry ? <SignalDetailScreen entry={entry} /> : <NotFoundScreen />;
}

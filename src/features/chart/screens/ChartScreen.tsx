import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { goBack } from '@/hooks/navigation';
import { chartStrings } from '@/strings/chart';
import { usePageLayout } from '@/theme/usePageLayout';

import { CHART_TABS, type ChartTab } from '../chartEntries';
import { ChartList } from '../components/ChartList';

export function ChartScreen(): ReactElement {
  const [tab, setTab] = useState<ChartTab>('letters');
  const { isLargeText } = usePageLayout();

  return (
    <ScreenFrame>
      <View className="gap-3 px-4 py-3">
        <ScreenHeader
          title={chartStrings.title}
          subtitle={isLargeText ? undefined : chartStrings.subtitle}
          exitIcon="back"
          onExit={goBack}
        />
        <SegmentedControl
          label={chartStrings.tabsLabel}
          values={CHART_TABS}
          selectedValue={tab}
          getValueLabel={(value) => chartStrings.tabNames[value]}
          onChange={setTab}
        />
      </View>
      <ChartList tab={tab} />
    </ScreenFrame>
  );
}

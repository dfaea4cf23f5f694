import type { ReactElement } from 'react';

import type { Viewpoint } from '@/domain/signals/pose';
import { signalStrings } from '@/strings/signals';

import { SegmentedControl } from '../common/SegmentedControl';

const VIEWPOINTS: readonly Viewpoint[] = ['back', 'front'];

type ViewpointControlProps = { viewpoint: Viewpoint; onChange: (viewpoint: Viewpoint) => void };

export function ViewpointControl({ viewpoint, onChange }: ViewpointControlProps): ReactElement {
  return (
    <SegmentedControl
      label={signalStrings.viewpointLabel}
      values={VIEWPOINTS}
      selectedValue={viewpoint}
      getValueLabel={(value) => signalStrings.viewpointNames[value]}
      onChange={onChange}
    />
  );
}

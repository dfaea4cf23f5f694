import type { ReactElement } from 'react';

import { SPEEDS, TIMING_BY_SPEED, type Speed } from '@/domain/transmission/timeline';
import { commonStrings } from '@/strings/common';

import { ChoiceField } from './ChoiceField';

type SpeedFieldProps = { speed: Speed; onChange: (speed: Speed) => void };

export function SpeedField({ speed, onChange }: SpeedFieldProps): ReactElement {
  return (
    <ChoiceField
      label={commonStrings.speed}
      detail={commonStrings.formatDwellTime(TIMING_BY_SPEED[speed].dwellMs)}
      values={SPEEDS}
      selectedValue={speed}
      getValueLabel={(value) => commonStrings.speedNames[value]}
      onChange={onChange}
    />
  );
}

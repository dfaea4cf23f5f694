import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StatusScreen } from '@/components/common/StatusScreen';
import { getSignal } from '@/domain/signals/signals';
import { goHome } from '@/hooks/navigation';
import { commonStrings } from '@/strings/common';
import { shellStrings } from '@/strings/shell';

export function NotFoundScreen(): ReactElement {
  return (
    <StatusScreen
      pose={getSignal('R')}
      title={shellStrings.notFoundTitle}
      description={shellStrings.notFoundDescription}
    >
      <Button label={commonStrings.home} icon="home" onPress={goHome} />
    </StatusScreen>
  );
}

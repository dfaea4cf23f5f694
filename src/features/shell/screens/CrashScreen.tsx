import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StatusScreen } from '@/components/common/StatusScreen';
import { getSignal } from '@/domain/signals/signals';
import { commonStrings } from '@/strings/common';
import { shellStrings } from '@/strings/shell';

/** The root error boundary. The router hides the splash screen before it renders this. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <StatusScreen
      pose={getSignal('CANCEL')}
      title={shellStrings.crashTitle}
      description={shellStrings.crashDescription}
    >
      <Button label={commonStrings.tryAgain} icon="replay" onPress={retry} />
    </StatusScreen>
  );
}

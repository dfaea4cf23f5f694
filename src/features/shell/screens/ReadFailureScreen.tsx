import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StatusScreen } from '@/components/common/StatusScreen';
import type { ReadFailure } from '@/domain/records/records';
import { getSignal } from '@/domain/signals/signals';
import { commonStrings } from '@/strings/common';
import { shellStrings } from '@/strings/shell';

type ReadFailureScreenProps = { failure: ReadFailure; onRetry: () => void; onContinue: () => void };

export function ReadFailureScreen({
  failure,
  onRetry,
  onContinue,
}: ReadFailureScreenProps): ReactElement {
  return (
    <StatusScreen pose={getSignal('N')} {...shellStrings.readFailures[failure]}>
      <Button label={commonStrings.tryAgain} icon="replay" onPress={onRetry} />
      <Button label={shellStrings.continueWithoutSaving} variant="outline" onPress={onContinue} />
    </StatusScreen>
  );
}

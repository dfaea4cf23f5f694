import type { ReactElement } from 'react';

import type { Token } from '@/domain/transmission/encodeMessage';
import { signalStrings } from '@/strings/signals';

import { Text } from '../common/Text';

/** The name under a token's thumbnail. Tokens that the reader does not type are smaller. */
export function TokenLabel({ token }: { token: Token }): ReactElement {
  if (token.type === 'character') return <Text variant="fixedHeading">{token.signal.id}</Text>;

  return (
    <Text variant="fixedCaptionBold" tone="textMuted" className="py-1">
      {signalStrings.getTokenLabel(token)}
    </Text>
  );
}

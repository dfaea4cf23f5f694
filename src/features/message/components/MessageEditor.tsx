import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { messageStrings } from '@/strings/message';
import { usePageLayout } from '@/theme/usePageLayout';

import type { MessageDraft } from '../hooks/useMessageDraft';

type MessageEditorProps = { draft: MessageDraft; isTextHidden: boolean };

export function MessageEditor({ draft, isTextHidden }: MessageEditorProps): ReactElement {
  const { input, length, refusedLength, unsupportedCharacters, changeInput } = draft;
  const { isLargeText } = usePageLayout();

  if (isTextHidden) {
    return (
      <View className="min-h-11 flex-row items-center justify-center gap-2 rounded-control border border-border bg-surface px-3">
        <Icon name="hidden" tone="textMuted" size={18} />
        <Text variant="caption" tone="textMuted" className="shrink">
          {length > 0 ? messageStrings.hiddenText : messageStrings.hiddenEmptyText}
        </Text>
      </View>
    );
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="captionBold">{messageStrings.inputLabel}</Text>
        <Text variant="caption" tone="textMuted">
          {messageStrings.formatCounter(length)}
        </Text>
      </View>
      <TextField
        multiline
        label={messageStrings.inputLabel}
        placeholder={messageStrings.inputPlaceholder}
        value={input}
        onChangeText={changeInput}
        textAlignVertical="top"
        className={`py-2 font-regular text-body ${isLargeText ? 'h-[112px]' : 'h-16'}`}
      />
      {refusedLength !== null && (
        <Notice text={messageStrings.formatTooLong(refusedLength)} accent="danger" />
      )}
      {unsupportedCharacters.length > 0 && (
        <Notice text={messageStrings.formatUnsupported(unsupportedCharacters)} accent="warning" />
      )}
    </View>
  );
}

import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { SignalThumbnail } from '@/components/signaller/SignalThumbnail';
import { TokenLabel } from '@/components/signaller/TokenLabel';
import { getTokenPose, type Token } from '@/domain/transmission/encodeMessage';
import { messageStrings } from '@/strings/message';
import { signalStrings } from '@/strings/signals';

const ITEM_WIDTH = 80;
const STRIP_HEIGHT = 102;
const INITIAL_ITEM_COUNT = 8;

type StripItemProps = {
  token: Token;
  index: number;
  isCurrent: boolean;
  isLabelHidden: boolean;
  onSelect: (index: number) => void;
};

const StripItem = memo(function StripItem({
  token,
  index,
  isCurrent,
  isLabelHidden,
  onSelect,
}: StripItemProps): ReactElement {
  const name = isLabelHidden
    ? signalStrings.describeFigure(getTokenPose(token))
    : signalStrings.describeToken(token);

  return (
    <Pressable
      role="button"
      aria-label={messageStrings.formatItemLabel(index, name, isCurrent)}
      onPress={() => onSelect(index)}
      className="pr-1 active:opacity-70"
      style={{ width: ITEM_WIDTH }}
    >
      <View
        className={`items-center overflow-hidden rounded-control border-2 ${isCurrent ? 'border-primary bg-primaryTint' : 'border-border bg-surface'}`}
      >
        <SignalThumbnail pose={getTokenPose(token)} />
        {isLabelHidden ? (
          <Text variant="fixedHeading" tone="textMuted">
            {messageStrings.hiddenLabel}
          </Text>
        ) : (
          <TokenLabel token={token} />
        )}
      </View>
    </Pressable>
  );
});

type TokenStripProps = Pick<StripItemProps, 'isLabelHidden' | 'onSelect'> & {
  tokens: readonly Token[];
  currentIndex: number | null;
};

/** A virtualized list, so that its cost is independent of the message's length. */
export const TokenStrip = memo(function TokenStrip({
  tokens,
  currentIndex,
  isLabelHidden,
  onSelect,
}: TokenStripProps): ReactElement {
  const listRef = useRef<FlatList<Token>>(null);

  useEffect(() => {
    if (currentIndex === null) return;
    // The preceding item stays visible. An offset is valid for any list length, unlike an index.
    listRef.current?.scrollToOffset({ offset: Math.max(0, currentIndex - 1) * ITEM_WIDTH });
  }, [currentIndex]);

  if (tokens.length === 0) {
    return (
      <View
        className="items-center justify-center rounded-control border border-dashed border-outline px-3"
        style={{ height: STRIP_HEIGHT }}
      >
        <Text variant="caption" tone="textMuted" className="text-center">
          {messageStrings.emptyStrip}
        </Text>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={tokens}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      initialNumToRender={INITIAL_ITEM_COUNT}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, height: STRIP_HEIGHT }}
      renderItem={({ item, index }) => (
        <StripItem
          token={item}
          index={index}
          isCurrent={index === currentIndex}
          isLabelHidden={isLabelHidden}
          onSelect={onSelect}
        />
      )}
    />
  );
});

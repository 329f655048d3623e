import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import type {PagedLoadable} from '../../hooks/Loadable';
import {useParticipants} from '../../hooks/useParticipants';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import type {Night} from '../../services/api/generated';
import type {ChatMessage} from '../../services/api/messages';
import {spacing} from '../../theme/tokens';
import {Column, IconButton, NextPageStatus} from '../shared';
import {isSameGroup} from './messageGrouping';
import {MessageRow} from './MessageRow';

const SCROLL_BEHAVIOUR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
};

interface MessageListProps {
  night: Night;
  messages: ChatMessage[];
  source: PagedLoadable<unknown>;
}

export function MessageList({
  night,
  messages,
  source,
}: MessageListProps): ReactNode {
  const {t} = useTranslation();
  const participants = useParticipants(night);
  const {formatDay} = useTimeFormat(night.city);
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);

  const latestOperationId = messages.at(-1)?.delivery?.operationId;
  useEffect(() => {
    if (latestOperationId !== undefined) {
      list.current?.scrollToEnd();
    }
  }, [latestOperationId]);

  function trackScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAwayFromEnd(
      distanceToEnd >
        layoutMeasurement.height * SCROLL_BEHAVIOUR.autoscrollToBottomThreshold,
    );
  }

  /** The list shrinks when the keyboard opens, which would hide the latest messages. */
  function keepEndVisible(): void {
    if (!isAwayFromEnd) {
      list.current?.scrollToEnd({animated: false});
    }
  }

  function renderMessage({
    item: message,
    index,
  }: {
    item: ChatMessage;
    index: number;
  }): ReactElement {
    const previousMessage = messages[index - 1];
    const day = formatDay(message.sentAt);
    return (
      <MessageRow
        message={message}
        cityId={night.city}
        participants={participants}
        dayLabel={
          previousMessage && formatDay(previousMessage.sentAt) === day
            ? null
            : day
        }
        startsGroup={!isSameGroup(previousMessage, message)}
        endsGroup={!isSameGroup(message, messages[index + 1])}
      />
    );
  }

  return (
    <Column grow onLayout={keepEndVisible}>
      <FlashList
        ref={list}
        data={messages}
        renderItem={renderMessage}
        keyExtractor={message => message.id}
        getItemType={message => message.kind}
        maintainVisibleContentPosition={SCROLL_BEHAVIOUR}
        onStartReached={source.loadNextPage}
        onStartReachedThreshold={1}
        onScroll={event => trackScroll(event.nativeEvent)}
        ListHeaderComponent={<NextPageStatus source={source} />}
        ListFooterComponent={<View style={styles.footer} />}
        keyboardDismissMode="on-drag"
      />
      {isAwayFromEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            tone="inverse"
            icon="arrowDown"
            label={t('chat.jumpToLatest')}
            onPress={() => list.current?.scrollToEnd()}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {height: spacing.md},
  jumpButton: {position: 'absolute', right: spacing.lg, bottom: spacing.md},
});

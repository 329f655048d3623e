import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMarkAsRead} from '../../hooks/useMarkAsRead';
import {useMessages} from '../../hooks/useMessages';
import {getHomeSummary, getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import type {Night} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {listGoingMembers} from '../../utils/nights';
import {
  BackButton,
  Column,
  Divider,
  EmptyState,
  HeaderRow,
  LivePill,
  LoadableContent,
  NightBoundary,
  NightPoster,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  SyncBanner,
  Text,
} from '../shared';
import {Composer} from './Composer';
import {MessageList} from './MessageList';

const SKELETON_WIDTHS = ['55%', '40%', '65%', '35%', '60%', '45%'] as const;

export function ChatScreen({route}: ScreenProps<'Chat'>): ReactNode {
  const {t} = useTranslation();
  return (
    <NightBoundary nightId={route.params.nightId} title={t('chat.title')}>
      {night => <Chat night={night} />}
    </NightBoundary>
  );
}

function Chat({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const source = useMessages(night);
  useMarkAsRead(night.id, source.data);
  return (
    <Screen>
      <ChatHeader night={night} />
      <Divider />
      <SyncBanner />
      <Column grow justify="flex-end">
        <LoadableContent source={source} skeleton={<ChatSkeleton />}>
          {messages =>
            messages.length === 0 ? (
              <EmptyState
                icons={['comment', 'camera']}
                scene="other"
                palette={getPalette(night.id)}
                title={t('chat.emptyTitle')}
                message={t('chat.emptyMessage')}
              />
            ) : (
              <MessageList night={night} messages={messages} source={source} />
            )
          }
        </LoadableContent>
      </Column>
      <Composer night={night} />
    </Screen>
  );
}

function ChatHeader({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const subtitle =
    getHomeSummary(t, night) ??
    t('nights.goingCount', {count: listGoingMembers(night).length});
  return (
    <HeaderRow>
      <BackButton />
      <NightPoster night={night} width={40} height={40} radius="md" />
      <Column grow>
        <Text role="heading" variant="headline" numberOfLines={1}>
          {getNightTitle(t, night)}
        </Text>
        <Text variant="footnote" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      {night.state === 'live' && <LivePill />}
    </HeaderRow>
  );
}

function ChatSkeleton(): ReactNode {
  return (
    <Skeleton>
      {SKELETON_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 3 === 2 ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width={width} height={38} radius="lg" />
        </Row>
      ))}
    </Skeleton>
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useInvites} from '../../hooks/useInvites';
import {
  Column,
  EmptyState,
  Footer,
  Header,
  LoadableContent,
  Screen,
  ScrollBody,
  SyncBanner,
  usePullToRefresh,
} from '../shared';
import {InviteCard} from './InviteCard';
import {InviteCodeForm} from './InviteCodeForm';

export function InviteInboxScreen(): ReactNode {
  const {t} = useTranslation();
  const source = useInvites();
  const refreshControl = usePullToRefresh(source);
  return (
    <Screen>
      <Header title={t('invites.title')} />
      <SyncBanner />
      <Column grow>
        <LoadableContent source={source}>
          {invites =>
            invites.length === 0 ? (
              <EmptyState
                icons={['envelope', 'link']}
                scene="fireworks"
                title={t('invites.emptyTitle')}
                message={t('invites.emptyMessage')}
              />
            ) : (
              <ScrollBody refreshControl={refreshControl}>
                <Column hasGutter gap="md">
                  {invites.map(invite => (
                    <InviteCard key={invite.id} invite={invite} />
                  ))}
                </Column>
              </ScrollBody>
            )
          }
        </LoadableContent>
      </Column>
      <Footer>
        <InviteCodeForm />
      </Footer>
    </Screen>
  );
}

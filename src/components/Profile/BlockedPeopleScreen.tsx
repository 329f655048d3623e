import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useBlockedPeople} from '../../hooks/useBlockedPeople';
import {
  Avatar,
  Column,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  LoadableContent,
  Screen,
  ScrollBody,
  SyncBanner,
  TextButton,
} from '../shared';

export function BlockedPeopleScreen(): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  return (
    <Screen>
      <Header title={t('safety.blockedPeople')} />
      <SyncBanner />
      <LoadableContent source={useBlockedPeople()}>
        {persons =>
          persons.length === 0 ? (
            <EmptyState
              icons={['userGroup', 'shieldHeart']}
              title={t('safety.emptyTitle')}
              message={t('safety.emptyMessage')}
            />
          ) : (
            <ScrollBody>
              <Column hasGutter>
                <ListCard>
                  {persons.map(person => (
                    <ListRow
                      key={person.userId}
                      leading={<Avatar person={person} size={40} />}
                      title={person.displayName}
                      trailing={
                        <TextButton
                          label={t('safety.unblock')}
                          onPress={() =>
                            outbox.enqueue('setBlocked', {
                              person,
                              isBlocked: false,
                            })
                          }
                        />
                      }
                    />
                  ))}
                </ListCard>
              </Column>
            </ScrollBody>
          )
        }
      </LoadableContent>
    </Screen>
  );
}

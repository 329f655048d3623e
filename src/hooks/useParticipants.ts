import type {PaymentHandles} from '@nightjar/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../context/SessionContext';
import type {Night, Person} from '../services/api/generated';

export interface Participant extends Person {
  kind: 'member' | 'former' | 'guest' | 'deleted';
  paymentHandles: PaymentHandles;
}

export interface Participants {
  getParticipant: (userId: string) => Participant;
  /** "You" for the signed-in user. */
  getLabel: (userId: string) => string;
  /** Translation options for a sentence about `userId`, which select the `_own` form for the signed-in user. */
  getSubject: (userId: string) => {name: string; context: 'own' | undefined};
}

/** Resolves any id that occurs in a night: member, former member, guest or deleted user. */
export function useParticipants({
  members,
  formerMembers,
  guests,
}: Night): Participants {
  const {t} = useTranslation();
  const ownUserId = useSession().userId;

  return useMemo(() => {
    const participants: Participant[] = [
      ...members.map(member => ({...member, kind: 'member' as const})),
      ...formerMembers
        .filter(member => !member.isDeleted)
        .map(member => ({...member, kind: 'former' as const})),
      ...guests.map(({id, displayName}) => ({
        userId: id,
        displayName,
        photoUrl: null,
        paymentHandles: {},
        kind: 'guest' as const,
      })),
    ];
    const participantsById = new Map(
      participants.map(participant => [participant.userId, participant]),
    );

    function getParticipant(userId: string): Participant {
      return (
        participantsById.get(userId) ?? {
          userId,
          displayName: t('members.deletedUser'),
          photoUrl: null,
          paymentHandles: {},
          kind: 'deleted',
        }
      );
    }

    return {
      getParticipant,
      getLabel: userId =>
        userId === ownUserId
          ? t('common.you')
          : getParticipant(userId).displayName,
      getSubject: userId => ({
        name: getParticipant(userId).displayName,
        context: userId === ownUserId ? 'own' : undefined,
      }),
    };
  }, [members, formerMembers, guests, ownUserId, t]);
}

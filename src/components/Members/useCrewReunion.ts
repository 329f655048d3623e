import {useNavigation} from '@react-navigation/native';
import {useSession} from '../../context/SessionContext';
import {useBlockedIds} from '../../hooks/useBlockedPeople';
import type {Night} from '../../services/api/generated';
import {getUserIds} from '../../utils/nights';

/** Returns the function that prefills a new night with this crew. Removed and deleted people are no longer members. */
export function useCrewReunion(night: Night): () => void {
  const navigation = useNavigation();
  const excludedIds = [useSession().userId, ...useBlockedIds()];
  const inviteeIds = getUserIds(night.members).filter(
    userId => !excludedIds.includes(userId),
  );
  return () =>
    navigation.navigate('CreateNight', {
      city: night.city,
      title: night.title,
      start: 'weekend',
      inviteeIds,
    });
}

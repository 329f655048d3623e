import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSession} from '../context/SessionContext';
import type {Night} from '../services/api/generated';
import {getPhotosQuery} from '../services/api/messages';

/** The paths of the chat's photos, fetched again whenever the night changes. */
export function useNightPhotos({id, revision}: Night): string[] {
  const {data = [], refetch} = useQuery({
    ...getPhotosQuery(useSession(), id),
    enabled: false,
  });
  useEffect(() => {
    refetch();
  }, [revision, refetch]);
  return data.flatMap(message => message.photoUrl ?? []);
}

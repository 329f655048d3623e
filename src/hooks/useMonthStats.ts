import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import type {MonthStats} from '../services/api/generated';
import type {Loadable} from './Loadable';

/** `month` is `YYYY-MM`. The stats are fetched again each time their screen is shown. */
export function useMonthStats(month: string): Loadable<MonthStats> {
  const {api, userId} = useSession();
  return useQuery({
    queryKey: ['stats', month],
    queryFn: () =>
      api.request('GET /users/{userId}/stats', {
        path: {userId},
        query: {month},
      }),
    staleTime: 0,
    enabled: useIsFocused(),
  });
}

import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {useSessionManager} from '../context/SessionContext';

export function useSendMagicLink(): UseMutationResult<
  unknown,
  Error,
  {email: string; birthDate: string}
> {
  const {backend, deviceLocale} = useServices();
  return useMutation({
    mutationFn: request =>
      backend.createApiClient().request('POST /auth/magic', {
        body: {...request, timeZone: deviceLocale.getTimeZone()},
      }),
  });
}

export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  {email: string; code: string}
> {
  const {backend} = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async body =>
      sessionManager.signIn(
        await backend.createApiClient().request('POST /auth/verify', {body}),
      ),
  });
}

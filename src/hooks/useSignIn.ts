import {LIMITS} from '@nightjar/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import {v4 as generateUuid} from 'uuid';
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

export function useIsAppleSignInOffered(): boolean {
  const {backend, appleAuthenticator} = useServices();
  const {data} = useQuery({
    queryKey: ['signInProviders'],
    queryFn: () => backend.createApiClient().request('GET /auth/providers', {}),
    networkMode: 'always',
    enabled: appleAuthenticator.isSupported,
  });
  return data?.apple ?? false;
}

/** Takes the birth date. */
export function useAppleSignIn(): UseMutationResult<void, Error, string> {
  const {backend, appleAuthenticator, deviceLocale} = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn(birthDate) {
      const nonce = generateUuid();
      const credential = await appleAuthenticator.requestCredential(nonce);
      if (credential === null) {
        return;
      }
      const {givenName, ...tokens} = credential;
      const displayName =
        givenName?.trim().slice(0, LIMITS.displayNameLength) || undefined;
      const body = {
        ...tokens,
        nonce,
        displayName,
        birthDate,
        timeZone: deviceLocale.getTimeZone(),
      };
      await sessionManager.signIn(
        await backend.createApiClient().request('POST /auth/apple', {body}),
      );
    },
  });
}

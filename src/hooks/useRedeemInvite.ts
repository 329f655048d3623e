import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {usePreferences} from '../context/PreferencesContext';
import {useSession} from '../context/SessionContext';
import {getFailureCode} from '../services/api/ApiError';
import type {Invite} from '../services/api/generated';
import {redeemInviteCode} from '../services/api/invites';

/** The code of an opened link stays on the device until the server has accepted or refused it. */
export function useRedeemInvite(
  onRedeemed: (invite: Invite) => void,
): UseMutationResult<Invite, Error, string> {
  const session = useSession();
  const [, updatePreferences] = usePreferences();
  return useMutation({
    mutationFn: code => redeemInviteCode(session, code),
    onSuccess: onRedeemed,
    onSettled(invite, error) {
      if (
        invite ||
        ['invite_expired', 'invite_not_found'].includes(getFailureCode(error))
      ) {
        updatePreferences({pendingInviteCode: null});
      }
    },
  });
}

import type {SignIn} from './api/generated';
import {getProfileQuery} from './api/users';
import type {Credentials} from './device/storage';
import type {Services} from './Services';
import {openSession, type Session} from './session';
import {Store} from './storage/Store';

export type SessionState =
  | {status: 'restoring'}
  | {status: 'signedOut'; wasRevoked: boolean}
  | {status: 'signedIn'; session: Session};

/** Opens and closes the session as the user signs in and out. */
export class SessionManager {
  readonly state = new Store<SessionState>({status: 'restoring'});

  constructor(private readonly services: Services) {}

  async restoreSession(): Promise<void> {
    const credentials = await this.services.tokenStore.load();
    this.state.setValue(
      credentials === null
        ? {status: 'signedOut', wasRevoked: false}
        : {status: 'signedIn', session: await this.openSession(credentials)},
    );
  }

  async signIn({token, photoToken, user}: SignIn): Promise<void> {
    const credentials = {token, photoToken, userId: user.id};
    await this.services.tokenStore.save(credentials);
    const session = await this.openSession(credentials);
    session.queryClient.setQueryData(getProfileQuery(session).queryKey, user);
    this.state.setValue({status: 'signedIn', session});
  }

  /** Does not wait for the server: without a connection, the token is only deleted from the device. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (session !== undefined) {
      session.api.request('POST /auth/sign-out', {}).catch(() => undefined);
      await this.endSession(session, false);
      await session.deleteLocalData();
    }
  }

  async deleteAccount(): Promise<void> {
    const session = this.getSession();
    if (session !== undefined) {
      await session.api.request('DELETE /me', {});
      await this.endSession(session, false);
      await session.deleteLocalData();
    }
  }

  getSession(): Session | undefined {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  private async openSession(credentials: Credentials): Promise<Session> {
    let session: Session | undefined;
    // After a 401 the outbox stays on the device for the same user's next sign-in.
    const handleUnauthorized = (): void => {
      if (session !== undefined && session === this.getSession()) {
        this.endSession(session, true);
      }
    };
    session = await openSession(this.services, credentials, handleUnauthorized);
    return session;
  }

  private async endSession(
    session: Session,
    wasRevoked: boolean,
  ): Promise<void> {
    this.state.setValue({status: 'signedOut', wasRevoked});
    session.close();
    await Promise.all([
      this.services.tokenStore.clear(),
      this.services.notifier.clear(),
      session.deleteCache(),
    ]);
  }
}

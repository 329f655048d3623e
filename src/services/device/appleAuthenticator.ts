export interface AppleCredential {
  identityToken: string;
  authorizationCode?: string;
  /** Apple sends it at the first authorization only. */
  givenName?: string;
}

export interface AppleAuthenticator {
  isSupported: boolean;
  /** Takes the raw nonce. Resolves with null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

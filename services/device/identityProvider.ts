export interface IdentityCredential {
  identityToken: string;
  /** Apple only: the value that the token's `nonce` claim holds. */
  nonce?: string;
  /** Apple only: lets the server revoke the grant when the account is deleted. */
  authorizationCode?: string;
  /** Apple sends the name on the first sign-in only. */
  displayName?: string;
}

/** Sign in with Apple or with Google. */
export interface IdentityProvider {
  /** False for Apple on Android, and for a build that has no client ID. */
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<IdentityCredential | null>;
}

export interface TokenStore {
  /**
   * Resolves to null when no token is stored or it can no longer be decrypted.
   * Rejects while the store is locked; a rejection is not a sign-out.
   */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Holds the account's session token. */
export interface TokenStore {
    /** Returns null when signed out. */
    getToken: () => Promise<string | null>;
    saveToken: (token: string) => Promise<void>;
    deleteToken: () => Promise<void>;
}

export const TOKEN_KEY = "deckle.sessionToken";

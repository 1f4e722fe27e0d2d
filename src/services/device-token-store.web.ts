import AsyncStorage from "@react-native-async-storage/async-storage";

import { TOKEN_KEY, type TokenStore } from "./token-store";

/** A browser has no keychain, so the token is kept in the origin's local storage. */
export const deviceTokenStore: TokenStore = {
    getToken: () => AsyncStorage.getItem(TOKEN_KEY),
    saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

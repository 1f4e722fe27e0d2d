import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { TOKEN_KEY, type TokenStore } from "./token-store";

export const deviceTokenStore: TokenStore = {
    getToken: () => getItemAsync(TOKEN_KEY),
    saveToken: (token) => setItemAsync(TOKEN_KEY, token),
    deleteToken: () => deleteItemAsync(TOKEN_KEY),
};

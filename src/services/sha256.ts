import { CryptoDigestAlgorithm, digest } from "expo-crypto";

/** Returns the SHA-256 of `bytes` in lowercase hexadecimal. */
export async function computeSha256(bytes: Uint8Array): Promise<string> {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

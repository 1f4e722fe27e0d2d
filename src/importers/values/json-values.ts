/** Parses `text` as JSON. Returns undefined, which no JSON text denotes, when it is invalid. */
export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

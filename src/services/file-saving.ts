import { Share } from "react-native";

import type { OutgoingFile } from "./outgoing-file";
import { cacheOutgoingFile } from "./outgoing-file-cache";

/**
 * Offers `file` in the iOS share sheet, which has Save to Files. Returns false when the reader dismisses the sheet.
 * Never settles when the sheet closes with a cancelled activity, because React Native does not report that.
 */
export async function saveFile(file: OutgoingFile): Promise<boolean> {
    // React Native's Share reports a dismissed sheet, and expo-sharing does not.
    const { action } = await Share.share({ url: cacheOutgoingFile(file) });
    return action === Share.sharedAction;
}

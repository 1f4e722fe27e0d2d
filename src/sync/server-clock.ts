import { getLocalValue, setLocalValue } from "@/storage/local-value-storage";
import { SERVER_CLOCK_OFFSET } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

/** Stores how far `serverTime` is from the device clock, which corrects the timestamps of later writes. */
export function saveServerTime(transaction: Transaction, serverTime: number): Promise<void> {
    transaction.serverTime = serverTime;
    return setLocalValue(transaction, SERVER_CLOCK_OFFSET, serverTime - transaction.now);
}

/** Returns true when the device clock was over five minutes ahead of the server at the last response. */
export async function isDeviceClockAhead({ connection }: Transaction): Promise<boolean> {
    return ((await getLocalValue(connection, SERVER_CLOCK_OFFSET)) ?? 0) < -MAX_CLOCK_SKEW_MS;
}

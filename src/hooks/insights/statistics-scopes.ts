import type { DataScope } from "@/storage/transaction";

/** The data that every statistic depends on. */
export const STATISTICS_SCOPES: readonly DataScope[] = ["book", "read", "session"];

import { z } from "zod";

import { timestampSchema } from "./fields";

export const PURCHASE_KINDS = ["tip", "supporterPack"] as const;

export const purchaseSchema = z.object({
    receiptId: z.string().min(1),
    productId: z.string().min(1),
    kind: z.enum(PURCHASE_KINDS),
    date: timestampSchema,
});

export type Purchase = z.infer<typeof purchaseSchema>;

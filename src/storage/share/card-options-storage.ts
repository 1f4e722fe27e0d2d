import { type CardOptions, cardOptionsSchema } from "@/models/card-options";
import { READER_CARD_ID } from "@/models/reader-card";
import type { CardKind } from "@/models/share-card";

import { getLocalValue, type LocalValue, setLocalValue } from "../local-value-storage";
import { findRecord } from "../record-queries";
import { updateRecord } from "../record-writes";
import type { Connection, Transaction } from "../transaction";

const LAST_CARD_OPTIONS: LocalValue<CardOptions> = { key: "lastCardOptions", schema: cardOptionsSchema };

/** Returns the options that a card of `kind` opens with: the last ones used, or the Reader Card's own style. */
export async function getCardOptions(connection: Connection, kind: CardKind): Promise<CardOptions> {
    const lastOptions = await getLocalValue(connection, LAST_CARD_OPTIONS);
    const readerCard = kind === "reader" ? await findRecord(connection, "readerCard", READER_CARD_ID) : null;
    return cardOptionsSchema.parse({
        format: lastOptions?.format,
        cardStyle: readerCard?.style ?? lastOptions?.cardStyle,
    });
}

/** Records that a card of `kind` was exported with `options`. */
export async function saveCardOptions(transaction: Transaction, kind: CardKind, options: CardOptions): Promise<void> {
    const previousOptions = await getCardOptions(transaction.connection, kind);
    await setLocalValue(transaction, LAST_CARD_OPTIONS, options);
    if (kind === "reader" && options.cardStyle !== previousOptions.cardStyle) {
        await updateRecord(transaction, "readerCard", { id: READER_CARD_ID, style: options.cardStyle });
    }
}

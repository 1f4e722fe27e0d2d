import { useLibrary } from "@/context/library-context";
import type { Transaction } from "@/storage/transaction";

import { type Action, useAction } from "./use-action";

/** Returns an action that runs `writeData` in one transaction. */
export function useLibraryMutation<Input = void, Result = void>(
    writeData: (transaction: Transaction, input: Input) => Promise<Result>,
): Action<Input, Result> {
    const { database } = useLibrary();
    return useAction(
        (input: Input) => database.write((transaction) => writeData(transaction, input)),
        "Couldn't save. Nothing was changed.",
    );
}

import { useLibrary } from "@/context/library-context";
import type { Transaction } from "@/storage/transaction";

import { type Action, type RunAction, useAction, useActionRunner } from "./use-action";

const FAILURE_MESSAGE = "Couldn't save. Nothing was changed.";

type WriteData<Input, Result> = (transaction: Transaction, input: Input) => Promise<Result>;

function useTransaction<Input, Result>(writeData: WriteData<Input, Result>): (input: Input) => Promise<Result> {
    const { database } = useLibrary();
    return (input) => database.write((transaction) => writeData(transaction, input));
}

/** Returns an action that runs `writeData` in one transaction. */
export function useLibraryMutation<Input = void, Result = void>(
    writeData: WriteData<Input, Result>,
): Action<Input, Result> {
    return useAction(useTransaction(writeData), FAILURE_MESSAGE);
}

/** Like `useLibraryMutation`, but has no status, so that a large form does not render again during the write. */
export function useLibraryMutationRunner<Input = void, Result = void>(
    writeData: WriteData<Input, Result>,
): RunAction<Input, Result> {
    return useActionRunner(useTransaction(writeData), FAILURE_MESSAGE);
}

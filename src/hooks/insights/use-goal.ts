import type { UseQueryResult } from "@tanstack/react-query";

import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { getGoalId, type Goal } from "@/models/goal";
import { listRecords } from "@/storage/record-queries";
import { upsertRecord } from "@/storage/record-writes";

type GoalInput = Pick<Goal, "year" | "targetBookCount">;

/** Loads the Goal of every year that has one. */
export function useGoals(): UseQueryResult<Goal[]> {
    return useLibraryQuery({
        queryKey: ["goals"],
        scopes: ["goal"],
        loadData: async (connection) => (await listRecords(connection, "goal")).filter((goal) => !goal.deleted),
    });
}

/** Returns the action that creates or changes a year's Goal. */
export function useSaveGoal(): Action<GoalInput> {
    return useLibraryMutation((transaction, goal: GoalInput) =>
        upsertRecord(transaction, "goal", { ...goal, id: getGoalId(goal.year) }),
    );
}

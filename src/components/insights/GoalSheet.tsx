import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/form/TextField";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useSaveGoal } from "@/hooks/insights/use-goal";
import { useUndoableDelete } from "@/hooks/library/use-undoable-delete";
import { type Goal, goalSchema } from "@/models/goal";
import { playHaptic } from "@/services/haptics";

/** Sets, changes or removes the goal for `year`. */
export function GoalSheet({ year, goal }: { year: number; goal?: Goal }): ReactNode {
    const closeSheet = useCloseSheet();
    const saveGoal = useSaveGoal();
    const deleteGoal = useUndoableDelete("goal", "Goal removed");
    const [text, setText] = useState(goal ? String(goal.targetBookCount) : "");
    const [error, setError] = useState<string>();

    function handleSave(): void {
        const parsed = goalSchema.shape.targetBookCount.safeParse(Number(text));
        if (!parsed.success) {
            setError(parsed.error.issues[0]?.message);
            return;
        }
        saveGoal.run({ year, targetBookCount: parsed.data }, () => {
            playHaptic();
            closeSheet();
        });
    }

    function handleRemove(goalId: string): void {
        closeSheet();
        deleteGoal(goalId);
    }

    return (
        <Sheet
            title={`Your goal for ${year}`}
            footer={
                <>
                    <Button label="Save goal" onPress={handleSave} />
                    {goal && <Button label="Remove goal" variant="plain" onPress={() => handleRemove(goal.id)} />}
                </>
            }
        >
            <TextField
                label="Books to finish"
                hint="Re-reads and audiobooks count. Change it whenever you like."
                inputMode="numeric"
                autoFocus
                selectTextOnFocus
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={handleSave}
            />
        </Sheet>
    );
}

import { useSettings } from "@/hooks/settings/use-settings";
import { isCardStyleLocked } from "@/models/card-options";
import type { PaletteName } from "@/models/settings";

/** Returns true while `cardStyle` needs the Supporter Pack. */
export function useIsStyleLocked(cardStyle: PaletteName): boolean {
    return isCardStyleLocked(cardStyle, useSettings().supporter);
}

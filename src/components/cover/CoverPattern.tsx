import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { COVER_ASPECT_RATIO, type CoverDesign, type CoverPatternName } from "@/styles/cover-design";

/** Paths in a 100×60 box: one at full strength and, optionally, a lighter one behind it. */
const PATTERN_PATHS: Record<CoverPatternName, { front: string; back?: string }> = {
    moon: { front: "M52 3a27 27 0 1 0 27 36A23 23 0 0 1 52 3z" },
    arch: { front: "M25 58V31a27 27 0 0 1 54 0v27H65V33a13 13 0 0 0-26 0v25z" },
    leaves: { front: "M52 58C30 58 19 45 19 23c22 0 33 13 33 35z", back: "M52 58c0-32 10-50 34-52 0 32-10 50-34 52z" },
    circles: { front: "M17 32a23 23 0 1 0 46 0 23 23 0 1 0-46 0z", back: "M41 32a23 23 0 1 0 46 0 23 23 0 1 0-46 0z" },
    peaks: { front: "M9 58l33-46 33 46z", back: "M48 58l25-33 25 33z" },
    diamond: { front: "M52 2l28 28-28 28-28-28zm0 16L40 30l12 12 12-12z" },
    sunset: { front: "M28 34a24 24 0 0 1 48 0z", back: "M17 38h70v3H17zm9 8h52v3H26zm12 8h28v3H38z" },
    waves: {
        front: "M18 30q8.5-10 17 0t17 0 17 0 17 0v9q-8.5 10-17 0t-17 0-17 0-17 0z",
        back: "M18 13q8.5-10 17 0t17 0 17 0 17 0v9q-8.5 10-17 0t-17 0-17 0-17 0zm0 34q8.5-10 17 0t17 0 17 0 17 0v8q-8.5 10-17 0t-17 0-17 0-17 0z",
    },
};

/** The motif of `design`, drawn below the title's space on a cover that is `width` wide. */
export function CoverPattern({ design, width }: { design: CoverDesign; width: number }): ReactNode {
    const { front, back } = PATTERN_PATHS[design.pattern];
    return (
        // The viewBox holds the offset, because view-shot's web capture draws a positioned <svg> blank.
        <Svg width={width} height={width / COVER_ASPECT_RATIO} viewBox="0 -68 100 150" fill={design.patternColor}>
            {back !== undefined && <Path d={back} fillOpacity={0.6} />}
            <Path d={front} />
        </Svg>
    );
}

import { PALETTE_NAMES } from "@/models/settings";

import { COLOR_SCHEMES, getThemeColors } from "./colors";

const TEXT_PAIRS = [
    ["textMuted", "surfaceMuted"],
    ["accent", "accentMuted"],
    ["onAccent", "accent"],
    ["danger", "dangerMuted"],
    ["accentMuted", "text"],
];

function computeLuminance(hexColor) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(hexColors) {
    const luminances = hexColors.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(PALETTE_NAMES.flatMap((palette) => COLOR_SCHEMES.map((scheme) => [palette, scheme])))(
    "keeps a text contrast of 4.5 in %s %s",
    (palette, scheme) => {
        const colors = getThemeColors(palette, scheme);
        const contrasts = TEXT_PAIRS.map((pair) => computeContrast(pair.map((name) => colors[name])));

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
);

import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { ThemeProvider } from "@/context/theme-context";

import { StatTiles } from "./StatTiles";

/** Renders a tile for each of `values`, and returns the tiles' flex bases. */
function listTileWidths(values) {
    render(
        <ThemeProvider palette="parchment" mode="light">
            <StatTiles tiles={values.map((value) => ({ value, label: "pages" }))} />
        </ThemeProvider>,
    );
    return screen.getAllByLabelText(/pages$/).map((tile) => StyleSheet.flatten(tile.props.style).flexBasis);
}

test("gives every tile the width of the longest value", () => {
    const [expectedWidth] = listTileWidths(["1,234,567"]);

    expect(listTileWidths(["3", "1,234,567"])).toEqual([expectedWidth, expectedWidth]);
});

test("widens a tile for a longer value", () => {
    const [shortWidth] = listTileWidths(["3"]);
    const [longWidth] = listTileWidths(["1,234,567"]);

    expect(longWidth).toBeGreaterThan(shortWidth);
});

import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";

import { ThemeProvider } from "@/context/theme-context";

import { ListRow } from "./ListRow";

function renderRow(fontScale) {
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
    render(
        <ThemeProvider palette="parchment" mode="light">
            <ListRow title="Export and restore" titleVariant="title" value="No backup" />
        </ThemeProvider>,
    );
}

test("aligns the value to the end of the row at the default text size", () => {
    renderRow(1);

    expect(screen.getByText("No backup")).toHaveStyle({ textAlign: "right" });
});

test("aligns the value with the title at a large text size", () => {
    renderRow(2);

    expect(screen.getByText("No backup")).not.toHaveStyle({ textAlign: "right" });
});

test("limits a serif title to 150% of its size", () => {
    renderRow(2);

    expect(screen.getByText("Export and restore")).toHaveProp("maxFontSizeMultiplier", 1.5);
});

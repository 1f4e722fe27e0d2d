import { createStylesHook } from "./create-styles-hook";

/** Returns a text style for each color of the current theme, by the color's name. */
export const useTextColorStyles = createStylesHook((colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

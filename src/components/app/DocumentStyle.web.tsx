import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import { applyOpacity } from "@/styles/colors";
import { SPACING } from "@/styles/layout";

/** Applies the theme to what the browser draws itself: scrollbars, the page background and the focus ring. */
export function DocumentStyle(): ReactNode {
    const { colors, colorScheme } = useTheme();
    // :where() has no specificity, so a component's own outline and radius take precedence.
    const css = `
        :root {
            color-scheme: ${colorScheme};
            background-color: ${colors.background};
            scrollbar-color: ${applyOpacity(colors.textMuted, 0.45)} transparent;
        }
        * { scrollbar-width: thin; }
        :where(:focus-visible) { outline: 2px solid ${colors.accent}; outline-offset: 2px; border-radius: ${SPACING.sm}px; }
    `;
    return <style>{css}</style>;
}

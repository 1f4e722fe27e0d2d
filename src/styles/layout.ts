export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ADD_BUTTON_SIZE = 56;
export const FOOTER_BUTTON_MAX_WIDTH = 420;

/** The bottom padding that keeps a list's last row clear of the add button. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE + 2 * SPACING.lg;

/** From this window width, tabs become a side rail and sheets become dialogs. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;

/** From this window width, above most portrait tablets, a side column leaves the calendar or card large enough. */
export const SIDE_COLUMN_MIN_WIDTH = 900;

export const CONTENT_MAX_WIDTHS = { narrow: 640, wide: 1080 } as const;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

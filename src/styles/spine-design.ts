/** The wood that spines stand on. It is the same in every palette. */
export const SHELF_BOARD_COLORS = { face: "#9C7650", shadow: "#00000033" };

/** The shaded and the lit side of a spine. */
export const SPINE_EDGE_COLORS = { shade: "#00000024", highlight: "#FFFFFF1F" };

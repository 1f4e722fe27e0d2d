/** The colors drawn over a camera preview, which are the same in every theme. */
export const VIEWFINDER_COLORS = { background: "#000000", scrim: "#00000080", outline: "#FFFFFF" };

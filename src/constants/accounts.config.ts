/** The window width, in points, that one column of Finance shortcuts needs at the default text size. */
export const SHORTCUT_COLUMN_WIDTH = 105;

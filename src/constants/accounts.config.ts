/** The window width, in points, that one column of Finance shortcuts needs at the default text size. */
export const SHORTCUT_COLUMN_WIDTH = 105;

/** Longer account names are truncated under a row's amount, so that the title keeps its width. */
export const ACCOUNT_CAPTION_LENGTH = 16;

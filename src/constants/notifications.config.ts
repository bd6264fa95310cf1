export const UNREAD_BADGE_SIZE = 18;
export const UNREAD_DOT_SIZE = 10;
export const MAX_BADGE_COUNT = 99;

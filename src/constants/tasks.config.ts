export const BOARD_SIZE = {
  /** The width of a column in a window that is too narrow to show all of them. */
  scrollingColumn: 280,
  /** How much of the next column stays in view on the narrowest phones. */
  nextColumnPreview: 40,
  maxColumn: 420,
  dropTargetBorder: 2,
} as const;

export const BOARD_DRAG = {
  longPressMs: 250,
  /** The board scrolls while the pointer is within this distance of its left or right edge. */
  edgeWidth: 56,
  maxScrollPointsPerMs: 0.8,
  previewRotation: '2deg',
} as const;

export const MAX_CARD_AVATAR_COUNT = 3;
export const REMINDER_MINUTE_STEP = 5;
/** The local time suggested for a task's reminder, and at which a device shows debt and card bill reminders. */
export const DEFAULT_REMINDER_TIME = '09:00';

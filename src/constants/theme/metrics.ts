export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export type SpaceToken = keyof typeof SPACE;

export const RADIUS = { small: 4, segment: 9, control: 12, card: 16, sheet: 20, pill: 999 } as const;
export type RadiusToken = keyof typeof RADIUS;

export const SIZE = {
  hairline: 1,
  outline: 1.5,
  touchTarget: 44,
  chip: 36,
  field: 48,
  row: 60,
  tile: 40,
  largeTile: 64,
  smallAvatar: 32,
  smallIcon: 14,
  mediumIcon: 18,
  icon: 22,
  largeIcon: 30,
  progressTrack: 8,
  inlineField: 96,
  swipeAction: 76,
  heroOverlap: 36,
  /** Bottom padding that lets the last row scroll clear of a floating button. */
  floatingButtonClearance: 88,
  dialogWidth: 380,
  contentWidth: 640,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45, backdrop: 0.5 } as const;

export const DURATION_MS = { overlay: 180, toast: 4_000, toastWithAction: 8_000 } as const;

/** One colour per donut slice, each with a contrast of at least 4.5:1 on a card. The last is for "Other". */
export const SERIES_COLORS = {
  light: ['#4350D6', '#B0349A', '#0B7A85', '#B85C00', '#7A3FD6', '#6B7083'],
  dark: ['#9AA8FF', '#F58FDD', '#4FD1DC', '#F5B14E', '#BE95FF', '#8B91A5'],
} as const;

export const CHART_SIZE = {
  donut: 124,
  donutThickness: 22,
  sliceGap: 2,
  legendDot: 10,
  minLegendWidth: 150,
  barsHeight: 110,
  bar: 24,
  pairedBar: 14,
  minBarHeight: 3,
  miniBarsHeight: 52,
  miniBar: 11,
  miniBarGap: 5,
} as const;

export const TREND_MONTH_COUNT = 6;

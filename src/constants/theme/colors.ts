export const LIGHT_PALETTE = {
  page: '#F5F6FB',
  card: '#FFFFFF',
  inset: '#ECEEF6',
  hairline: '#E2E4EE',
  fieldBorder: '#CFD3E1',
  switchTrack: '#8D92A5',
  text: '#14161F',
  muted: '#5B6072',
  primary: '#4350D6',
  primaryTint: '#E8EAFC',
  onPrimary: '#FFFFFF',
  positive: '#0D7341',
  positiveTint: '#DDF5E6',
  negative: '#BB1A3B',
  negativeTint: '#FDE5E9',
  warning: '#8A5200',
  warningTint: '#FDF0D2',
  gradientStart: '#3F51D8',
  gradientMiddle: '#7A3FD6',
  gradientEnd: '#B0349A',
  onGradient: '#FFFFFF',
  gradientInset: 'rgba(0, 0, 0, 0.22)',
  gradientTrack: 'rgba(255, 255, 255, 0.28)',
  backdrop: '#000000',
  shadow: 'rgba(20, 22, 31, 0.07)',
  transparent: 'transparent',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#0F1117',
  card: '#1A1D27',
  inset: '#242836',
  hairline: '#2B2F3E',
  fieldBorder: '#444A5F',
  switchTrack: '#646A7E',
  text: '#F2F3F8',
  muted: '#A3A9BC',
  primary: '#9AA8FF',
  primaryTint: '#262B4D',
  onPrimary: '#0F1117',
  positive: '#5FDB97',
  positiveTint: '#14301F',
  negative: '#FF8A9B',
  negativeTint: '#3A1820',
  warning: '#F5C14E',
  warningTint: '#372A0E',
  gradientStart: '#2F3B9E',
  gradientMiddle: '#57309E',
  gradientEnd: '#82296F',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

/** Foreground and background pairs with a contrast of at least 4.5:1 in both palettes. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  neutral: { foreground: 'text', background: 'inset' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;
export type Tone = keyof typeof TONES;

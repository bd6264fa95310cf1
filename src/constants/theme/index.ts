export { DARK_PALETTE, LIGHT_PALETTE, TONES, type ColorToken, type Palette, type Tone } from './colors';
export { DURATION_MS, OPACITY, RADIUS, SIZE, SPACE, type RadiusToken, type SpaceToken } from './metrics';
export { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES, type TextStyleToken } from './typography';

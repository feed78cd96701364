export type ColorScheme = 'light' | 'dark';

const SCHEME_INDEPENDENT_COLORS = {
  accent: '#A6E35A',
  onAccent: '#0B2419',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#B9D3C3',
  onBrandNegative: '#FF9E99',
  /** Buttons and dividers on `brandSurface`. */
  brandOverlay: '#FFFFFF1F',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#F4F8F1',
  surface: '#FFFFFF',
  /** The selected segment of a segmented control. */
  raisedSurface: '#FFFFFF',
  border: '#DCE8DD',
  text: '#10201A',
  secondaryText: '#4C6659',
  primary: '#0B3324',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6F1E6',
  brandSurface: '#0B3324',
  positive: '#0B7349',
  negative: '#BE2626',
  onNegative: '#FFFFFF',
  negativeTint: '#FDEAEA',
  warning: '#8F4C06',
  warningTint: '#FEF3D6',
  shadow: '#0B241926',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#0E1512',
  surface: '#17201C',
  raisedSurface: '#364A3F',
  border: '#27382F',
  text: '#F2F6F3',
  secondaryText: '#A5B8AE',
  primary: '#A6E35A',
  onPrimary: '#0B2419',
  primaryTint: '#20312A',
  brandSurface: '#123D2C',
  positive: '#5BDDA0',
  negative: '#FF8A85',
  onNegative: '#2B0B0B',
  negativeTint: '#3A1C1D',
  warning: '#F7C55B',
  warningTint: '#33290F',
  shadow: '#00000059',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

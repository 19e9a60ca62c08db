export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const durationsMs = { fast: 150, normal: 200, slow: 250 } as const;

export const GUTTER = spacing.lg;
export const TOUCH_TARGET_SIZE = 44;
/** Forms and text stay this narrow on tablets and in landscape. */
export const MAX_READING_WIDTH = 600;
export const TAB_BAR_HEIGHT = 62;

export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
} as const;

export const typeScale = {
  display: {
    fontSize: 26,
    lineHeight: 32,
    fontFamily: fontFamilies.extrabold,
    letterSpacing: -0.4,
  },
  screenTitle: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold },
  label: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: fontFamilies.bold,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

const darkColors = {
  background: '#08080D',
  surface: 'rgba(255,255,255,0.05)',
  surfaceRaised: 'rgba(255,255,255,0.08)',
  /** Opaque, for sheets, dialogs and anything else that floats over content. */
  overlaySurface: '#191920',
  /** Tracks, skeletons and icon tiles: visible on the background and on a surface. */
  fill: 'rgba(255,255,255,0.1)',
  selectedSegment: 'rgba(255,255,255,0.14)',
  switchTrack: '#45454F',
  border: 'rgba(255,255,255,0.08)',
  scrim: 'rgba(0,0,0,0.6)',
  text: '#F3F4F6',
  secondaryText: 'rgba(255,255,255,0.6)',
  accent: '#FFB454',
  onAccent: '#1A1204',
  accentText: '#FFB454',
  accentTint: 'rgba(255,180,84,0.14)',
  danger: '#F87171',
  dangerTint: 'rgba(248,113,113,0.14)',
  success: '#4ADE80',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  background: '#F4F4F5',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  overlaySurface: '#FFFFFF',
  fill: 'rgba(24,24,27,0.07)',
  selectedSegment: '#FFFFFF',
  switchTrack: '#C4C4CC',
  border: 'rgba(24,24,27,0.12)',
  scrim: 'rgba(0,0,0,0.4)',
  text: '#18181B',
  secondaryText: '#52525B',
  accent: '#FFB454',
  onAccent: '#1A1204',
  accentText: '#8F5400',
  accentTint: 'rgba(255,180,84,0.24)',
  danger: '#B91C1C',
  dangerTint: 'rgba(185,28,28,0.09)',
  success: '#15803D',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** For the player, the photo viewer and anything drawn over artwork, in either scheme. */
export const mediaColors = {
  background: '#000000',
  text: '#FFFFFF',
  secondaryText: 'rgba(255,255,255,0.76)',
  badge: 'rgba(0,0,0,0.62)',
  track: 'rgba(255,255,255,0.28)',
} as const;

export const FLOATING_SHADOW = '0 6px 24px rgba(0,0,0,0.22)';

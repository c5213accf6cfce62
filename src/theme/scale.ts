import { Platform } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { tile: 12, card: 16, panel: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  touch: 44,
  control: 48,
  check: 32,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  emblem: 64,
  /** The app's width in a wide window. */
  column: 520,
} as const;

// Figtree is Latin only. A phone falls back to its own font; a browser would pick a serif.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = {
  regular: `Figtree_400Regular${FALLBACK}`,
  semibold: `Figtree_600SemiBold${FALLBACK}`,
  bold: `Figtree_700Bold${FALLBACK}`,
} as const;

/** Font, size and line height. */
export const TYPE = {
  micro: [fonts.regular, 12, 16],
  microStrong: [fonts.semibold, 12, 16],
  caption: [fonts.regular, 14, 19],
  captionStrong: [fonts.semibold, 14, 19],
  body: [fonts.regular, 16, 22],
  strong: [fonts.semibold, 16, 22],
  subtitle: [fonts.semibold, 18, 24],
  title: [fonts.bold, 22, 28],
  headline: [fonts.bold, 26, 32],
  display: [fonts.bold, 44, 50],
} as const;

export type TextVariant = keyof typeof TYPE;

/** Milliseconds. */
export const motion = { quick: 180, draw: 260, sweep: 420, completion: 1000 } as const;

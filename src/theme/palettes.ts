export const LIGHT = {
  /** Header and tab bar. */
  page: '#FAFBF8',
  /** The list area. */
  panel: '#EDF1E9',
  card: '#FFFFFF',
  ink: '#1A1F19',
  inkSoft: '#535B51',
  leaf: '#3F7020',
  onLeaf: '#FFFFFF',
  /** Ring, chain and check outline. Too light for text. */
  glow: '#5E9A2C',
  glowDeep: '#3F7F1C',
  glowBright: '#8BC34A',
  leafWash: '#E3F2DA',
  amber: '#9A4A00',
  amberWash: '#FFF1DC',
  red: '#B3261E',
  redWash: '#FDE9E7',
  line: '#D6DCD1',
  /** Field outlines and skipped doses: 3:1 against page and card. */
  muted: '#868F83',
  scrim: '#0A0F0A80',
};

export type Palette = Readonly<typeof LIGHT>;

export const DARK: Palette = {
  page: '#0F140F',
  panel: '#191F18',
  card: '#242B23',
  ink: '#E5EAE1',
  inkSoft: '#A9B2A5',
  leaf: '#A3D36E',
  onLeaf: '#13240A',
  glow: '#8BC34A',
  glowDeep: '#5E9A2C',
  glowBright: '#A3D36E',
  leafWash: '#22371D',
  amber: '#FFB562',
  amberWash: '#3A2810',
  red: '#FF8F87',
  redWash: '#3E1D1B',
  line: '#343C32',
  muted: '#737D70',
  scrim: '#000000A6',
};

/** Medals and confetti look the same in both themes. Each pair runs from light to dark. */
export const METALS = {
  sprout: ['#5A962B', '#3F7020'],
  leaf: ['#4F8F22', '#2B5712'],
  forest: ['#2F7A43', '#123F22'],
  lime: ['#B5DD84', '#6BA834'],
  bronze: ['#F0B47E', '#A5602A'],
  copper: ['#A8622C', '#63320F'],
  silver: ['#E9EEF1', '#8E9CA6'],
  slate: ['#5D7280', '#2A3943'],
  gold: ['#FFE08A', '#D29A1B'],
  honey: ['#A87208', '#614000'],
  midnight: ['#3A4A9A', '#141B45'],
} as const;

export const ON_METAL = '#FFFFFF';

export const CONFETTI = ['#8BC34A', '#FFC247', '#4F8F22', '#FF9E80'] as const;

export const lightPalette = {
  page: '#F2F2F7',
  glow: '#F3B07A',
  card: '#FFFFFF',
  field: '#F3F1EC',
  focusedField: '#FFFFFF',
  hairline: '#E7E5E4',
  track: '#E2DFDC',
  outline: '#8C847C',
  scrim: 'rgba(20, 18, 16, 0.5)',

  text: '#1C1917',
  heading: '#4E3629',
  secondaryText: '#696158',

  accent: '#EA7600',
  accentWash: '#FCEFE0',
  accentOverlay: 'rgba(234, 118, 0, 0.14)',
  accentText: '#A84F00',
  onAccent: '#1C1917',

  primary: '#524646',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#DDD6D2',
  primaryWell: 'rgba(255, 255, 255, 0.16)',
  tabBar: '#524646',

  good: '#047857',
  goodWash: '#ECFDF5',
  warning: '#B05109',
  warningWash: '#FFFBEB',
  bad: '#BE123C',
  badWash: '#FFF1F2',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  page: '#141210',
  // At its peak the glow stays darker than a card, whose edge would otherwise vanish in it.
  glow: '#522A00',
  card: '#292522',
  field: '#38332E',
  focusedField: '#3C3732',
  hairline: '#48423D',
  track: '#48423D',
  outline: '#8C847C',
  scrim: 'rgba(0, 0, 0, 0.64)',

  text: '#FAFAF9',
  heading: '#F1E7DE',
  secondaryText: '#B5AEA9',

  accent: '#EA7600',
  accentWash: '#4B3219',
  accentOverlay: 'rgba(234, 118, 0, 0.22)',
  accentText: '#FFB066',
  onAccent: '#1C1917',

  primary: '#6B584B',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#DDD6D2',
  primaryWell: 'rgba(255, 255, 255, 0.16)',
  tabBar: '#463C35',

  good: '#34D399',
  goodWash: '#1B3A2D',
  warning: '#FBBF24',
  warningWash: '#463518',
  bad: '#FDA4AF',
  badWash: '#4C2027',
};

export type Tone = 'neutral' | 'accent' | 'good' | 'warning' | 'bad';

/** `text` is readable on `wash`; `graphic` fills icons, bars and rings. */
export const TONE_COLORS: Record<Tone, Record<'text' | 'graphic' | 'wash', ColorName>> = {
  neutral: { text: 'secondaryText', graphic: 'secondaryText', wash: 'field' },
  accent: { text: 'accentText', graphic: 'accent', wash: 'accentWash' },
  good: { text: 'good', graphic: 'good', wash: 'goodWash' },
  warning: { text: 'warning', graphic: 'warning', wash: 'warningWash' },
  bad: { text: 'bad', graphic: 'bad', wash: 'badWash' },
};

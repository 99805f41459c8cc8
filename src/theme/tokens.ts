const light = {
  page: '#faf8f5',
  card: '#ffffff',
  field: '#f4ece2',
  chip: '#eeddc8',
  hairline: '#e6ded4',
  outline: '#968572',
  tan: '#af865d',
  scrim: 'rgba(30, 22, 14, 0.5)',

  ink: '#2e251b',
  soft: '#6b5d4f',
  softTint: '#f1ece5',
  brand: '#80583a',
  brandTint: '#f6ebdd',
  onBrand: '#ffffff',
  good: '#0b7349',
  goodTint: '#e3f3ea',
  bad: '#c02626',
  badTint: '#fdecea',
  caution: '#8a5a00',
  cautionTint: '#fcf0d4',

  // A chart scale from healthy to critical. Never used for text.
  severity0: '#4f9d77',
  severity1: '#e0b040',
  severity2: '#e08434',
  severity3: '#cc3f2e',
  severity4: '#7d1a24',

  figure: '#80583a',
  figureFoot: '#62422a',
  slate: '#2e251b',
  onDark: '#ffffff',
  onDarkSoft: '#f4e6d5',
};

export type Colors = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#17130f',
  card: '#231d17',
  field: '#30281f',
  chip: '#43362a',
  hairline: '#3a3027',
  outline: '#8d7e6d',
  tan: '#af865d',
  scrim: 'rgba(0, 0, 0, 0.66)',

  ink: '#f6efe6',
  soft: '#bfb09f',
  softTint: '#332b23',
  brand: '#e0b487',
  brandTint: '#3a2c1f',
  onBrand: '#2a1b0e',
  good: '#6fd3a2',
  goodTint: '#173326',
  bad: '#ff968c',
  badTint: '#42201d',
  caution: '#f0c060',
  cautionTint: '#3a2d10',

  severity0: '#6fd3a2',
  severity1: '#f0d070',
  severity2: '#f0a050',
  severity3: '#f2705c',
  severity4: '#c8405f',

  figure: '#6b492f',
  figureFoot: '#503521',
  slate: '#4a3c2e',
  onDark: '#ffffff',
  onDarkSoft: '#f4e6d5',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** A tone that has a tint to stand on, as in a badge. */
export type Mood = 'soft' | 'brand' | 'good' | 'bad' | 'caution';
/** The colours that text and icons may take. */
export type Tone = Mood | 'ink' | 'onBrand' | 'onDark' | 'onDarkSoft';

/** Steps of 4. */
export const space = { 0: 0, 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, 10: 40 } as const;
export type SpaceStep = keyof typeof space;

export const corner = { small: 12, control: 18, card: 24, pill: 999 } as const;

export const size = { margin: 20, target: 48, control: 54, column: 640, twoPanes: 860 } as const;

export const lift = {
  resting: { boxShadow: '0 2px 10px rgba(47, 33, 17, 0.05)' },
  floating: { boxShadow: '0 6px 22px rgba(47, 33, 17, 0.14)' },
} as const;

export const TYPE_SCALE = {
  display: { size: 30, weight: 'bold' },
  title: { size: 22, weight: 'bold' },
  heading: { size: 18, weight: 'semibold' },
  strong: { size: 15, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  label: { size: 13, weight: 'semibold' },
  small: { size: 13, weight: 'regular' },
  caption: { size: 12, weight: 'semibold' },
} as const;

/** iOS's largest text size is 357%, at which a header and a footer would fill the screen. */
export const MAX_FONT_SCALE = 2;
/** The `maxFontSizeMultiplier` of headers, fixed bars and shortcuts, which would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export type TextVariant = keyof typeof TYPE_SCALE;

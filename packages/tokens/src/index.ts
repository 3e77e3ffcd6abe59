// The look's plain values, for the app, the editor console and the drawn pictures.

const light = {
  paper: '#FAF7F2',
  card: '#FFFFFF',
  sunken: '#F1ECE3',
  line: '#E4DDD1',
  edge: '#8A8175',
  ink: '#26221E',
  soft: '#665E54',
  accent: '#2F5D50',
  onAccent: '#FFFFFF',
  late: '#9A4A12',
  danger: '#A92F2F',
  clothing: '#AB4555',
  books: '#3D6594',
  papers: '#7F610E',
  komono: '#39704E',
  sentimental: '#7B549C',
  scrim: '#26221E80',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  paper: '#171513',
  card: '#221F1C',
  sunken: '#2C2824',
  line: '#38332E',
  edge: '#877E72',
  ink: '#F1ECE4',
  soft: '#B0A79A',
  accent: '#8FC7B4',
  onAccent: '#12211C',
  late: '#EDA96C',
  danger: '#F09090',
  clothing: '#E895A1',
  books: '#8FB4E0',
  papers: '#D9B95C',
  komono: '#8CC7A0',
  sentimental: '#C2A0E0',
  scrim: '#000000A6',
};

export const palettes = { light, dark };

/** A faint wash of a colour, to stand behind an icon or a letter of that colour. */
export const wash = (color: string): string => `${color}1F`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32, xxxl: 48 };
export const radius = { control: 12, card: 16, sheet: 24, round: 999 };
export const stroke = { hairline: 1, control: 1.5, focus: 2, icon: 1.75, ring: 4, bold: 2.5 };
export const opacity = { pressed: 0.6, disabled: 0.45 };
export const duration = { quick: 180, doubleTap: 400, calm: 600, toast: 6000 };

export const size = {
  touch: 44,
  control: 48,
  row: 54,
  textArea: 112,
  checkbox: 26,
  switchWidth: 46,
  switchThumb: 22,
  icon: { small: 16, medium: 20, large: 24, hero: 56 },
  ring: { small: 48, medium: 54, large: 72, hero: 144 },
  avatar: { tiny: 28, small: 36, medium: 44, large: 80 },
  /** Toasts float this far above the bottom edge, clear of the tab bar and of a screen's footer. */
  toastOffset: 88,
  /** The picture beside an article's title. */
  teaser: 96,
  coverRatio: 16 / 10,
  unreadDot: 10,
  photoSlot: 130,
  photoGuide: 320,
  /** The greatest height of the photo on a farewell's page. */
  farewellPhoto: 440,
  /** The Keep and Let go buttons of a sitting. */
  counter: 200,
  chart: 160,
  rail: 104,
  listPane: 372,
  dialog: 440,
  column: 680,
  smallPhone: 360,
  roomyPhone: 390,
  wideWindow: 900,
};

/** Each style's size and line height, before the reader's own text size is applied. */
export const textSizes = {
  figure: [48, 56],
  title: [31, 38],
  section: [25, 31],
  heading: [21, 27],
  prose: [19, 29],
  body: [15, 21],
  // Safari zooms the page when a field with text under 16 px takes focus.
  input: [16, 22],
  small: [13, 18],
  caption: [12, 16],
} as const;

/** In CSS, what follows Newsreader: for the time until it arrives, and for Japanese, which it lacks. */
export const SERIF_FALLBACKS =
  "Georgia, 'Hiragino Mincho ProN', 'Yu Mincho', 'Noto Serif CJK JP', 'Noto Serif JP', serif";

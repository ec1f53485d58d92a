// Every colour, size and type style of the app.
export type Tone = 'accent' | 'warning' | 'info' | 'danger' | 'violet' | 'neutral';

export interface Palette {
  canvas: string;
  card: string;
  /** Dialogs, the dock and the sidebar: nothing shows through. */
  solid: string;
  cardEdge: string;
  fieldEdge: string;
  hairline: string;
  scrim: string;
  main: string;
  secondary: string;
  faint: string;
  /** The solid fill of the main action, and the text on it. */
  action: string;
  onAction: string;
  glow: string;
  backdrop: [string, string, string];
  tones: Record<Tone, { ink: string; wash: string; edge: string }>;
}

const tone = (ink: string, hue: string = ink): Palette['tones'][Tone] => ({
  ink,
  wash: `${hue}20`,
  edge: `${hue}8C`,
});

const dark: Palette = {
  canvas: '#07070F',
  card: 'rgba(12,12,30,0.65)',
  solid: '#0B0B18',
  cardEdge: 'rgba(0,255,136,0.15)',
  fieldEdge: 'rgba(0,255,136,0.45)',
  hairline: 'rgba(255,255,255,0.07)',
  scrim: 'rgba(0,0,0,0.65)',
  main: '#FFFFFF',
  secondary: 'rgba(255,255,255,0.72)',
  faint: 'rgba(255,255,255,0.56)',
  action: '#00FF88',
  onAction: '#04120B',
  glow: 'rgba(0,255,136,0.3)',
  backdrop: ['#00FFFF', '#00C8FF', '#FF0033'],
  tones: {
    accent: tone('#00FF88'),
    warning: tone('#FFB84A'),
    info: tone('#5CC8FF'),
    danger: tone('#FF6B6B', '#FF4444'),
    violet: tone('#B98CFF'),
    neutral: tone('#B8B8C2', '#9E9E9E'),
  },
};

const daylight: Palette = {
  canvas: '#F3F6F2',
  card: '#FFFFFF',
  solid: '#FFFFFF',
  cardEdge: '#CFDDD3',
  fieldEdge: '#5F8571',
  hairline: 'rgba(12,32,22,0.08)',
  scrim: 'rgba(8,20,14,0.55)',
  main: '#0C1A13',
  secondary: '#3A4A42',
  faint: '#4F5F57',
  action: '#067647',
  onAction: '#FFFFFF',
  glow: 'rgba(6,118,71,0.18)',
  backdrop: ['#00C853', '#00A3FF', '#FFB84A'],
  tones: {
    accent: tone('#05603A', '#079455'),
    warning: tone('#7A4100', '#DC8A00'),
    info: tone('#075480', '#0B84C6'),
    danger: tone('#A31C13', '#D92D20'),
    violet: tone('#5925B8', '#7A4BE0'),
    neutral: tone('#414D47', '#66736C'),
  },
};

export const PALETTES = { dark, daylight };
export type ThemeName = keyof typeof PALETTES;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;
export const size = {
  header: 68,
  touch: 44,
  control: 48,
  tableRow: 26,
  listPane: 380,
  recordPane: 520,
  sidebar: 220,
  page: 760,
  wide: 900,
} as const;

export type Weight = 400 | 700 | 800;

export const TYPE = {
  display: { fontSize: 26, lineHeight: 34, weight: 800, letterSpacing: -0.5 },
  figure: { fontSize: 22, lineHeight: 30, weight: 800, letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 28, weight: 800, letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 24, weight: 800 },
  amount: { fontSize: 15, lineHeight: 22, weight: 800 },
  strong: { fontSize: 15, lineHeight: 22, weight: 700 },
  input: { fontSize: 15, lineHeight: 22, weight: 400 },
  button: { fontSize: 14, lineHeight: 20, weight: 800 },
  value: { fontSize: 13, lineHeight: 19, weight: 700 },
  body: { fontSize: 13, lineHeight: 19, weight: 400 },
  caption: { fontSize: 12, lineHeight: 18, weight: 400 },
  section: { fontSize: 12, lineHeight: 18, weight: 800, letterSpacing: 0.6, textTransform: 'uppercase' },
  label: { fontSize: 11, lineHeight: 16, weight: 700, letterSpacing: 0.5, textTransform: 'uppercase' },
  tab: { fontSize: 11, lineHeight: 16, weight: 700 },
} as const satisfies Record<string, { weight: Weight; [property: string]: unknown }>;
export type TypeStyle = keyof typeof TYPE;

export type ColorScheme = 'light' | 'dark';

/** A foreground and the tinted background that it is readable on. */
export interface ToneColors {
  foreground: string;
  background: string;
}

export type Tone =
  'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'low' | 'teal' | 'rose';

export interface Palette {
  page: string;
  card: string;
  field: string;
  raised: string;
  text: string;
  secondaryText: string;
  placeholder: string;
  hairline: string;
  controlBorder: string;
  primaryFill: string;
  primaryText: string;
  /** Text and icons on `primaryFill`, `GRADIENT_COLORS` and `ACCENT_COLORS`. */
  onPrimary: string;
  backdrop: string;
  tones: Record<Tone, ToneColors>;
}

export const GRADIENT_COLORS = ['#0A2FB8', '#1E40AF', '#2563EB'] as const;

/** Fills for avatars and medication icons. Each carries white text at WCAG AA. */
export const ACCENT_COLORS = [
  '#0A2FB8',
  '#0F766E',
  '#9D174D',
  '#6D28D9',
  '#B45309',
  '#0369A1',
  '#BE123C',
  '#047857',
  '#52525B',
] as const;

/** Colours of artwork on the gradient; identical in every palette. */
export const ARTWORK_COLORS = {
  paper: '#FFFFFF',
  ink: '#0A2FB8',
  line: '#BFD0FF',
  spark: '#FDE68A',
  veil: 'rgba(255, 255, 255, 0.16)',
} as const;

const LIGHT_PALETTE: Palette = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F1F3F5',
  raised: '#FFFFFF',
  text: '#18181B',
  secondaryText: '#52525B',
  placeholder: '#62626B',
  hairline: '#E4E4E7',
  controlBorder: '#85858F',
  primaryFill: '#0A2FB8',
  primaryText: '#0A2FB8',
  onPrimary: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  tones: {
    primary: { foreground: '#0A2FB8', background: '#EEF2FF' },
    neutral: { foreground: '#52525B', background: '#F1F3F5' },
    success: { foreground: '#166534', background: '#DCFCE7' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    danger: { foreground: '#B91C1C', background: '#FEE2E2' },
    low: { foreground: '#92400E', background: '#FEF3C7' },
    teal: { foreground: '#0F766E', background: '#E0F5F2' },
    rose: { foreground: '#9D174D', background: '#FCE7F3' },
  },
};

const DARK_PALETTE: Palette = {
  page: '#09090B',
  card: '#18181B',
  field: '#202026',
  raised: '#3A3A44',
  text: '#FAFAFA',
  secondaryText: '#A1A1AA',
  placeholder: '#A1A1AA',
  hairline: '#27272A',
  controlBorder: '#85858F',
  primaryFill: '#2563EB',
  primaryText: '#93C5FD',
  onPrimary: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  tones: {
    primary: { foreground: '#93C5FD', background: '#171D3D' },
    neutral: { foreground: '#C4C4CC', background: '#27272E' },
    success: { foreground: '#6CE0A4', background: '#0C2A1C' },
    warning: { foreground: '#FCD34D', background: '#33260A' },
    danger: { foreground: '#FFA399', background: '#3A1512' },
    low: { foreground: '#FCD34D', background: '#33260A' },
    teal: { foreground: '#5EEAD4', background: '#0B2B28' },
    rose: { foreground: '#F9A8D4', background: '#3A1226' },
  },
};

function createColorVisionPalette(base: Palette, low: ToneColors, danger: ToneColors): Palette {
  return { ...base, tones: { ...base.tones, low, danger, success: base.tones.neutral } };
}

export const PALETTES: Record<ColorScheme, { standard: Palette; colorVision: Palette }> = {
  light: {
    standard: LIGHT_PALETTE,
    colorVision: createColorVisionPalette(
      LIGHT_PALETTE,
      { foreground: '#1E40AF', background: '#DBEAFE' },
      { foreground: '#9A3412', background: '#FFEDD5' },
    ),
  },
  dark: {
    standard: DARK_PALETTE,
    colorVision: createColorVisionPalette(
      DARK_PALETTE,
      { foreground: '#93C5FD', background: '#171D3D' },
      { foreground: '#FDBA74', background: '#3A1F0B' },
    ),
  },
};

export function getAccentColor(colorIndex: number): string {
  return ACCENT_COLORS[colorIndex % ACCENT_COLORS.length] ?? ACCENT_COLORS[0];
}

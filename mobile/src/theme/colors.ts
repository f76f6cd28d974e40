const light = {
  ground: '#f9fafb',
  card: '#ffffff',
  /** Behind a document, and under neutral badges and skeletons. */
  recess: '#eceef1',
  border: '#e5e7eb',
  fieldBorder: '#8b929e',
  scrim: 'rgba(0, 0, 0, 0.4)',
  paper: '#ffffff',
  text: '#111827',
  muted: '#565f6d',
  accent: '#2563eb',
  accentText: '#1d4ed8',
  accentWash: '#eff6ff',
  /** Text on `accent` and on `danger`. */
  onFill: '#ffffff',
  danger: '#b91c1c',
  dangerWash: '#fef2f2',
  success: '#166534',
  successWash: '#dcfce7',
  warning: '#92400e',
  warningWash: '#fef3c7',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#111827',
  card: '#1f2937',
  recess: '#0b111d',
  border: '#374151',
  fieldBorder: '#6b7280',
  scrim: 'rgba(0, 0, 0, 0.6)',
  paper: '#ffffff',
  text: '#f9fafb',
  muted: '#aab1bd',
  accent: '#3b82f6',
  accentText: '#93c5fd',
  accentWash: '#1e3a5f',
  onFill: '#0b111d',
  danger: '#f87171',
  dangerWash: '#451a1a',
  success: '#86efac',
  successWash: '#14532d',
  warning: '#fbbf24',
  warningWash: '#422006',
};

export const PALETTES = { light, dark };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** A text colour and the wash on which it keeps a contrast of 4.5. */
export function toneColors(colors: Palette, tone: Tone): { ink: string; wash: string } {
  if (tone === 'neutral') return { ink: colors.muted, wash: colors.recess };
  return { ink: tone === 'accent' ? colors.accentText : colors[tone], wash: colors[`${tone}Wash`] };
}

import type { ColorName } from './useColors';

export const TONES = {
  neutral: { text: 'textSecondary', fill: 'surfaceMuted' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  info: { text: 'info', fill: 'infoFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

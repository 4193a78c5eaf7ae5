import type { ThemeColors } from '@/data/palette';

export const DARK_COLORS: ThemeColors = {
  header: '#2E2420',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CFC5BF',
  headerControl: '#413632',
  headerControlBorder: '#564A45',
  primary: '#F4A261',
  onPrimary: '#0B1C2D',
  accent: '#F4A261',
  onAccent: '#0B1C2D',
  accentOnHeader: '#F4A261',
  background: '#14100E',
  surface: '#201A17',
  surfaceMuted: '#2B2420',
  surfaceWarm: '#322822',
  border: '#3A312C',
  borderStrong: '#82756D',
  text: '#F8FAFC',
  textSecondary: '#B5AAA3',
  icon: '#EBDDD3',
  success: '#6CC5BA',
  onSuccess: '#0B1C2D',
  successFill: '#16332F',
  warning: '#F4A261',
  warningFill: '#3A2A1C',
  info: '#93C5FD',
  infoFill: '#1B2A45',
  danger: '#FCA5A5',
  onDanger: '#3B1A1A',
  dangerFill: '#3B1A1A',
  pieceFill: '#6B4527',
  pieceStroke: '#F4A261',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** Controls over the camera image, which is dark in both schemes. */
export const SCANNER_COLORS = {
  background: '#1A1613',
  panel: 'rgba(8, 6, 5, 0.88)',
  control: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.18)',
};

/** The three visible faces of an isometric block. */
export interface BlockColors {
  top: string;
  left: string;
  right: string;
}

export const BLOCK_COLORS = {
  carton: { top: '#FBD0A8', left: '#F4A261', right: '#E08841' },
  fabric: { top: '#6CC5BA', left: '#2A9D8F', right: '#1C7A70' },
  wood: { top: '#937C72', left: '#725C53', right: '#55423B' },
} satisfies Record<string, BlockColors>;

/** Surfaces that stay white in the dark scheme: the logo tile and the signature pad. */
export const PAPER_COLORS = { background: '#FFFFFF', ink: '#0F172A', guide: '#5C6B80' };

/** The light theme's colours. They are here because printed documents use them too. */
export const LIGHT_COLORS = {
  header: '#4B3A34',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#DDD5D1',
  headerControl: '#5E4E49',
  headerControlBorder: '#73655F',
  primary: '#4B3A34',
  onPrimary: '#FFFFFF',
  accent: '#F4A261',
  onAccent: '#0B1C2D',
  /** The accent as text on `header` or `headerControl`. */
  accentOnHeader: '#FBC090',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  /** Icon tiles, date tiles and the floor of a plan. */
  surfaceWarm: '#F6F0EB',
  border: '#E2E8F0',
  /** Outlines of empty controls, at 3:1 against `surface`. */
  borderStrong: '#8794A8',
  text: '#0F172A',
  textSecondary: '#5C6B80',
  /** Icons on `surfaceWarm`, and the walls of a plan. */
  icon: '#4B3A34',
  success: '#17736A',
  onSuccess: '#FFFFFF',
  successFill: '#E6F7F5',
  warning: '#A84D08',
  warningFill: '#FFF3E2',
  info: '#1D4ED8',
  infoFill: '#E0EDFE',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerFill: '#FEF2F2',
  /** Furniture on a plan. */
  pieceFill: '#FBD9B8',
  pieceStroke: '#D9772B',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.22)',
};

export type ThemeColors = typeof LIGHT_COLORS;

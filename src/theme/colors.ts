import {PHASE_COLORS} from '../timer/phaseColors';

export const colors = {
  gradientStart: '#0B1F3F',
  gradientEnd: '#1149A8',
  primary: '#1463D8',
  primaryDark: '#1149A8',
  primaryTint: '#E8F0FD',
  accent: '#FFC933',
  background: '#F3F6FB',
  card: '#FFFFFF',
  border: '#D3DBE8',
  divider: '#E6EBF3',
  text: '#0B1F3F',
  textSecondary: '#5B6B82',
  /** Icons and outlines only: its contrast on a card is 3 to 1. */
  iconMuted: '#8494AB',
  textOnDark: '#FFFFFF',
  textOnDarkSecondary: '#D3DFF5',
  fillOnDark: 'rgba(255, 255, 255, 0.14)',
  rail: '#07101F',
  danger: PHASE_COLORS.red.background,
  disabled: '#E6EBF3',
  scrim: 'rgba(7, 16, 31, 0.6)',
} as const;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

interface ToneColors {
  background: string;
  text: string;
  edge: string;
}

/** Status colours. Each `text` has a contrast of 4.5 on its `background`. */
export const toneColors: Record<Tone, ToneColors> = {
  neutral: {
    background: colors.background,
    text: colors.textSecondary,
    edge: colors.iconMuted,
  },
  info: {
    background: colors.primaryTint,
    text: colors.primary,
    edge: colors.primary,
  },
  success: {
    background: '#E0F7E9',
    text: '#0B6630',
    edge: PHASE_COLORS.green.background,
  },
  warning: {
    background: '#FFF1CC',
    text: '#7A4F00',
    edge: PHASE_COLORS.amber.background,
  },
  error: {background: '#FDE8EA', text: colors.danger, edge: colors.danger},
};

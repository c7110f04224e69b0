export type PhaseColor = 'navy' | 'red' | 'green' | 'amber';

/** Shared by the app, the served page and the watch. */
export const PHASE_COLORS: Record<
  PhaseColor,
  {background: string; text: string}
> = {
  navy: {background: '#0B1F3F', text: '#FFFFFF'},
  red: {background: '#B3101B', text: '#FFFFFF'},
  green: {background: '#1FD65F', text: '#07130B'},
  amber: {background: '#FFB400', text: '#1A1200'},
};

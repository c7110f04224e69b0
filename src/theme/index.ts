export {PHASE_COLORS} from '../timer/phaseColors';
export {colors, toneColors, type Tone} from './colors';
export {pressedStyle, radii, shadows, sizes, spacing} from './metrics';
export {fonts, typography, type TextVariant} from './typography';

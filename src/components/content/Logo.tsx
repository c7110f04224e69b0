import Svg, {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../theme';

const INNER_RING_COLOR = '#FF5A5F';

/** The mark of assets/icon.svg without its background, for a dark surface. */
export function Logo({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="14 14 72 72" aria-hidden>
      <G fill="none" stroke={colors.textOnDark} strokeWidth={7}>
        <Circle cx={50} cy={50} r={32} strokeOpacity={0.25} />
        <Path d="M50 18a32 32 0 1 1-32 32" strokeLinecap="round" />
        <Circle cx={50} cy={50} r={18.5} stroke={INNER_RING_COLOR} />
      </G>
      <Circle cx={50} cy={50} r={8.5} fill={colors.accent} />
    </Svg>
  );
}

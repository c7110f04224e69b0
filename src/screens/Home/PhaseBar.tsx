import {View} from 'react-native';
import {AppText} from '../../components';
import {PHASE_COLORS} from '../../theme';
import {getDrillHolds, isDrill, isMatch} from '../../timer';
import type {Format, PhaseColor} from '../../timer';
import {styles} from './styles';

interface PhaseSpan {
  color: PhaseColor;
  durationSec: number;
  label: string;
}

function getSpansAfterWalkUp(format: Format): PhaseSpan[] {
  const {shootSec, warnSec} = format;
  if (isDrill(format)) {
    const holds = getDrillHolds(format);
    const [shortestSec, longestSec] = [Math.min(...holds), Math.max(...holds)];
    const range =
      shortestSec === longestSec ? longestSec : `${shortestSec}–${longestSec}`;
    const restSec = format.restSec ?? 0;
    return [
      {color: 'green', durationSec: longestSec, label: `${range} s hold`},
      {color: 'red', durationSec: restSec, label: `${restSec} s rest`},
    ];
  }
  if (isMatch(format)) {
    const arrowSec = format.perArrowSec ?? 0;
    return [
      {color: 'green', durationSec: arrowSec, label: `${arrowSec} s an arrow`},
    ];
  }
  return [
    {
      color: 'green',
      durationSec: shootSec - warnSec,
      label: `${shootSec} s to shoot`,
    },
    {color: 'amber', durationSec: warnSec, label: `last ${warnSec} s`},
  ];
}

/** The phases of `format`, to scale and in their colours. */
export function PhaseBar({format}: {format: Format}) {
  const {walkUpSec} = format;
  const spans: PhaseSpan[] = [
    {color: 'red', durationSec: walkUpSec, label: `${walkUpSec} s`},
    ...getSpansAfterWalkUp(format),
  ];
  const description = spans.map(span => span.label).join(', ');
  return (
    <View accessible role="img" aria-label={`Walk-up ${description}`}>
      <View style={styles.phaseBar}>
        {spans.map(({color, durationSec, label}) => (
          <View
            key={label}
            style={[
              styles.phaseSpan,
              {
                flexGrow: durationSec,
                backgroundColor: PHASE_COLORS[color].background,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.phaseLabels}>
        {spans.map(({label}) => (
          <AppText key={label} variant="caption">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

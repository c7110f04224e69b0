import {View} from 'react-native';
import {AppText, Card} from '../../components';
import {colors} from '../../theme';
import {
  formatCount,
  formatDuration,
  getDrillHolds,
  getDrillTotalSec,
  type Format,
} from '../../timer';
import {canLabelBars, describeHolds, sampleHolds} from './drillChart';
import {styles} from './styles';

const MAX_WIDE_BAR_COUNT = 5;

const WIDE_BARS = {gap: 10, radius: 12, minHeight: 36};
const NARROW_BARS = {gap: 3, radius: 8, minHeight: 36};
const UNLABELLED_BARS = {gap: 2, radius: 4, minHeight: 4};

function HoldChart({holds}: {holds: readonly number[]}) {
  const peakSec = Math.max(...holds);
  const isLabelled = canLabelBars(holds);
  const isWide = holds.length <= MAX_WIDE_BAR_COUNT;
  const labelledBars = isWide ? WIDE_BARS : NARROW_BARS;
  const {gap, radius, minHeight} = isLabelled ? labelledBars : UNLABELLED_BARS;
  const description = describeHolds(holds);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Holds: ${description}`}
        style={[styles.chart, {gap}]}>
        {sampleHolds(holds).map((holdSec, index) => (
          <View
            key={index}
            testID="hold-bar"
            style={[
              styles.bar,
              holdSec === peakSec && holds[0] !== peakSec && styles.peakBar,
              {
                height: `${(100 * holdSec) / peakSec}%`,
                minHeight,
                borderRadius: radius,
              },
            ]}>
            {isLabelled && (
              <AppText
                variant="numeral"
                color={colors.textOnDark}
                maxFontSizeMultiplier={1}
                style={!isWide && styles.narrowBarLabel}>
                {holdSec}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {!isLabelled && (
        <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
          {description}
        </AppText>
      )}
    </>
  );
}

/** `format` is null while a number in the form is invalid. */
export function DrillPreview({format}: {format: Format | null}) {
  const holds = format && getDrillHolds(format);
  return (
    <Card>
      <View style={styles.previewHeader}>
        <AppText variant="heading">
          {holds ? formatCount(holds.length, 'hold') : 'Preview'}
        </AppText>
        {format && (
          <AppText variant="caption">
            {formatDuration(getDrillTotalSec(format))} in all
          </AppText>
        )}
      </View>
      <View style={styles.previewBody}>
        {holds ? (
          <HoldChart holds={holds} />
        ) : (
          <AppText variant="caption" isCentered>
            Check the numbers below to see the steps.
          </AppText>
        )}
      </View>
    </Card>
  );
}

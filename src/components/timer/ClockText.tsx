import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {colors, fonts} from '../../theme';
import {CLOCK_FONT, fitText, type TextBox} from './clockFont';

interface ClockTextProps extends TextBox {
  text: string;
  color?: string;
  isMuted?: boolean;
  /** Defaults to `fitText`. */
  fit?: typeof fitText;
  testID?: string;
}

/**
 * One line in the clock's typeface, as large as fits, which occupies only the
 * bounds of its glyphs. iOS clips a line that is shorter than the font's own line
 * height, so the text keeps that height and overflows this component instead.
 * Memoized, since a change of phase leaves most of a display's lines the same.
 */
export const ClockText = memo(function FittedLine({
  text,
  color = colors.textOnDark,
  isMuted = false,
  fit = fitText,
  testID,
  ...box
}: ClockTextProps) {
  if (text === '') {
    return null;
  }
  const {fontSize, scaleX, width, height} = fit(text, box);
  const {ascent, descent, capHeight} = CLOCK_FONT;
  const lineHeight = fontSize * (ascent + descent);
  // Wider than the text before it is condensed, so that it never wraps.
  const lineWidth = width / scaleX + fontSize;
  const lineFrame = {
    top: -fontSize * (ascent - capHeight),
    left: (width - lineWidth) / 2,
    width: lineWidth,
    transform: [{scaleX}],
  };
  return (
    <View style={[styles.glyphBounds, {width, height}]}>
      <View style={[styles.line, lineFrame]}>
        <Text
          allowFontScaling={false}
          testID={testID}
          style={[
            styles.text,
            {fontSize, lineHeight, color},
            isMuted && styles.muted,
          ]}>
          {text}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  glyphBounds: {pointerEvents: 'none'},
  line: {position: 'absolute', alignItems: 'center'},
  text: {
    fontFamily: fonts.clock,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    userSelect: 'none',
  },
  muted: {opacity: 0.72},
});

import {useContext} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography, type TextVariant} from '../../theme';
import {TextScaleLimit} from './TextScaleLimit';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the secondary colour for `caption`, otherwise the text colour. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? colors.textSecondary : colors.text,
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps) {
  const scaleLimit = useContext(TextScaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier ?? Infinity,
        scaleLimit,
      )}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  centered: {textAlign: 'center'},
});

import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {IconButton} from '../controls/IconButton';
import {ChevronLeftIcon} from '../icons';
import {GradientBackground} from './GradientBackground';
import {ScreenColumn} from './ScreenColumn';

const MAX_TITLE_SCALE = 1.2;
const TITLE_CHARACTER_WIDTH = 11;
/** The margins, and a button with its gap at each end. */
const CHROME_WIDTH = 144;

export interface ScreenHeaderProps {
  title: string;
  /** Shows the button named "Back". */
  onBack?(): void;
  /** Shown before the title on a screen without a back button. */
  leading?: ReactNode;
  /** Usually an `IconButton` with the `onDark` variant. */
  action?: ReactNode;
}

/** `gradientOverhang` is how far the gradient extends behind the content below. */
export function ScreenHeader({
  title,
  onBack,
  leading,
  action,
  gradientOverhang,
}: ScreenHeaderProps & {gradientOverhang: number}) {
  const insets = useSafeAreaInsets();
  const {width, fontScale} = useWindowDimensions();
  const titleWidth =
    title.length * TITLE_CHARACTER_WIDTH * Math.min(fontScale, MAX_TITLE_SCALE);
  // Two smaller lines are as tall as the buttons, so nothing below them moves.
  const isTitleLong =
    Boolean(action) &&
    titleWidth > width - insets.left - insets.right - CHROME_WIDTH;
  return (
    <View style={{paddingTop: Math.max(insets.top, spacing.xs)}}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.gradient, {bottom: -gradientOverhang}]}>
        <GradientBackground />
      </View>
      <ScreenColumn style={styles.bar}>
        {onBack ? (
          <IconButton
            icon={ChevronLeftIcon}
            label="Back"
            variant="onDark"
            onPress={onBack}
          />
        ) : (
          leading
        )}
        <AppText
          role="heading"
          variant="title"
          color={colors.textOnDark}
          numberOfLines={isTitleLong ? 2 : 1}
          maxFontSizeMultiplier={isTitleLong ? 1 : MAX_TITLE_SCALE}
          style={[
            styles.title,
            isTitleLong && styles.longTitle,
            leading ? styles.brandTitle : null,
          ]}>
          {title}
        </AppText>
        <TextScaleLimit value={1}>{action}</TextScaleLimit>
      </ScreenColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  title: {flex: 1},
  longTitle: {fontSize: 16, lineHeight: 22},
  brandTitle: {fontSize: 26, lineHeight: 36},
});

import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {IconButton} from '../controls/IconButton';
import {ChevronLeftIcon} from '../icons';
import {GradientBackground} from './GradientBackground';
import {ScreenColumn} from './ScreenColumn';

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
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, leading ? styles.brandTitle : null]}>
          {title}
        </AppText>
        {action}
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
  brandTitle: {fontSize: 26, lineHeight: 36},
});

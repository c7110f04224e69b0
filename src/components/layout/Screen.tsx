import {useContext, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {CoveredTimerContext} from '../timer/CoveredTimerContext';
import {ScreenBody} from './ScreenBody';
import {ScreenColumn} from './ScreenColumn';
import {ScreenFooter} from './ScreenFooter';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {useKeyboardVisibility} from './useKeyboardVisibility';

/** Below this window height, a keyboard and a footer leave no space for a field. */
const MIN_HEIGHT_FOR_FOOTER_WITH_KEYBOARD = 640;

interface ScreenProps extends ScreenFrameProps {
  /** Scrolling content on the gradient, above the first card. */
  hero?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** If false, the content gets exactly the height between header and footer. */
  isScrollable?: boolean;
}

/** Stacks its children with a gap. The first overlaps the gradient, so it should be a card. */
export function Screen({
  hero,
  footer,
  isScrollable = true,
  children,
  ...frameProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const [heroHeight, setHeroHeight] = useState(0);

  const isTimerCovered = useContext(CoveredTimerContext) !== null;
  const footerContent = (footer || isTimerCovered) && (
    <ScreenFooter>{footer}</ScreenFooter>
  );
  const isFooterInline =
    isKeyboardVisible && height < MIN_HEIGHT_FOR_FOOTER_WITH_KEYBOARD;
  const hasFixedFooter = Boolean(footerContent) && !isFooterInline;
  const bottomPadding = {
    paddingBottom: Math.max(isKeyboardVisible ? 0 : insets.bottom, spacing.md),
  };
  const body = (
    <ScreenBody
      style={[
        isScrollable ? styles.growing : styles.filling,
        hasFixedFooter ? styles.aboveFooter : bottomPadding,
      ]}>
      {children}
      {isFooterInline && footerContent}
    </ScreenBody>
  );

  return (
    <ScreenFrame {...frameProps} heroHeight={hero ? heroHeight : 0}>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={styles.growing}
          keyboardShouldPersistTaps="handled">
          {hero && (
            <ScreenColumn
              onLayout={event =>
                setHeroHeight(event.nativeEvent.layout.height)
              }>
              {hero}
            </ScreenColumn>
          )}
          {body}
        </ScrollView>
      ) : (
        body
      )}
      {hasFixedFooter && (
        <ScreenColumn style={[styles.footer, bottomPadding]}>
          {footerContent}
        </ScreenColumn>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  filling: {flex: 1},
  aboveFooter: {paddingBottom: spacing.xs},
  footer: {paddingTop: spacing.sm},
});

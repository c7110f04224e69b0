import {useState, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {CARD_OVERLAP, ScreenBody} from './ScreenBody';
import {ColumnWidthContext, ScreenColumn} from './ScreenColumn';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {useKeyboardVisibility} from './useKeyboardVisibility';

/** Below this window height, a keyboard and a footer leave no space for a field. */
const MIN_HEIGHT_FOR_FOOTER_WITH_KEYBOARD = 640;

interface ScreenProps extends ScreenHeaderProps {
  /** Scrolling content on the gradient, above the first card. */
  hero?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** If false, the content gets exactly the height between header and footer. */
  isScrollable?: boolean;
  /** The width of the centred column on a wide window. */
  maxWidth?: number;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  /** Stacked with a gap. The first child overlaps the gradient, so it should be a card. */
  children: ReactNode;
}

export function Screen({
  hero,
  footer,
  isScrollable = true,
  maxWidth = sizes.contentMaxWidth,
  scrollRef,
  testID,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const [heroHeight, setHeroHeight] = useState(0);

  const isFooterInline =
    isKeyboardVisible && height < MIN_HEIGHT_FOR_FOOTER_WITH_KEYBOARD;
  const hasFixedFooter = Boolean(footer) && !isFooterInline;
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
      {isFooterInline && footer}
    </ScreenBody>
  );

  // Edge-to-edge Android does not resize the window for the keyboard, so both
  // platforms need the padding behaviour.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.screen}
      testID={testID}>
      <ColumnWidthContext value={maxWidth}>
        <ScreenHeader
          {...headerProps}
          gradientOverhang={heroHeight + CARD_OVERLAP}
        />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={styles.growing}
            keyboardShouldPersistTaps="handled">
            <View
              onLayout={event =>
                setHeroHeight(event.nativeEvent.layout.height)
              }>
              {hero && <ScreenColumn>{hero}</ScreenColumn>}
            </View>
            {body}
          </ScrollView>
        ) : (
          body
        )}
        {hasFixedFooter && (
          <ScreenColumn style={[styles.footer, bottomPadding]}>
            {footer}
          </ScreenColumn>
        )}
      </ColumnWidthContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  growing: {flexGrow: 1},
  filling: {flex: 1},
  aboveFooter: {paddingBottom: spacing.xs},
  footer: {gap: spacing.sm, paddingTop: spacing.sm},
});

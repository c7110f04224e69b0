import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {colors, sizes} from '../../theme';
import {CARD_OVERLAP} from './ScreenBody';
import {ColumnWidthContext} from './ScreenColumn';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** The width of the centred column on a wide window. */
  maxWidth?: number;
  testID?: string;
  children: ReactNode;
}

/** The header and keyboard avoidance that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  heroHeight = 0,
  maxWidth = sizes.contentMaxWidth,
  testID,
  children,
  ...headerProps
}: ScreenFrameProps & {heroHeight?: number}) {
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
        {children}
      </ColumnWidthContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
});

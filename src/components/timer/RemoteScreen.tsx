import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {Screen} from '../layout/Screen';
import type {ScreenHeaderProps} from '../layout/ScreenHeader';

const LANDSCAPE_MAX_WIDTH = 1080;
const LANDSCAPE_STATUS_FRACTION = 0.55;
/** The header and the padding beneath the buttons. */
const CHROME_HEIGHT = 80;
const MIN_TALL_BODY_HEIGHT = 600;

/** The dimensions within a `RemoteScreen`, which depend on the window alone. */
export function useRemoteLayout() {
  const {width, height} = useWindowDimensions();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const isLandscape = width > height;
  const maxWidth = isLandscape ? LANDSCAPE_MAX_WIDTH : sizes.contentMaxWidth;
  const bodyWidth = Math.min(maxWidth, width - left - right) - 2 * spacing.lg;
  const bodyHeight = height - top - bottom - CHROME_HEIGHT;
  return {
    isLandscape,
    maxWidth,
    statusWidth: bodyWidth * (isLandscape ? LANDSCAPE_STATUS_FRACTION : 1),
    bodyHeight,
    isTall: bodyHeight >= MIN_TALL_BODY_HEIGHT,
  };
}

interface RemoteScreenProps extends ScreenHeaderProps {
  testID: string;
  /** Beneath the children, or beside them in landscape. Never scrolls. */
  buttons: ReactNode;
  children: ReactNode;
}

/** The frame of the Controller and the Arena Remote. */
export function RemoteScreen({
  buttons,
  children,
  ...screenProps
}: RemoteScreenProps) {
  const {isLandscape, maxWidth, statusWidth, isTall} = useRemoteLayout();
  return (
    <Screen {...screenProps} isScrollable={false} maxWidth={maxWidth}>
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={isLandscape ? {width: statusWidth} : styles.fill}>
          <TextScaleLimit value={isTall ? 1.5 : 1.25}>
            {children}
          </TextScaleLimit>
        </View>
        <View style={[styles.buttons, isLandscape && styles.fill]}>
          {buttons}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, rowGap: spacing.sm, columnGap: spacing.lg},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  buttons: {justifyContent: 'flex-end', gap: spacing.md},
});

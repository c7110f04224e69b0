import {useEffect, useState, type ReactNode} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {useReducedMotion} from '../useReducedMotion';

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 40;

interface PanelProps {
  label: string;
  position: 'bottom' | 'center';
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim and the white surface of a sheet or a dialog. */
export function Panel({label, position, onClose, style, children}: PanelProps) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : ENTRY_DISTANCE),
  );
  useEffect(() => {
    // The keyboard of the screen beneath would cover the panel.
    Keyboard.dismiss();
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);

  const margin = position === 'center' ? spacing.lg : 0;
  const safePadding = {
    paddingTop: top + spacing.lg,
    paddingBottom: position === 'center' ? bottom + margin : 0,
    paddingLeft: left + margin,
    paddingRight: right + margin,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.frame, styles[position], safePadding]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}

          style={[styles.panel, style, {transform: [{translateY: offset}]}]}>
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  frame: {flex: 1, alignItems: 'center'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  panel: {width: '100%', flexShrink: 1, backgroundColor: colors.card},
});

import {useEffect} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  toneColors,
  type Tone,
} from '../../theme';
import {AppText} from '../content/AppText';
import {TONE_ICONS} from '../content/Notice';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {useReducedMotion} from '../useReducedMotion';

const VISIBILITY_TIME_MS = 4000;
const ERROR_VISIBILITY_TIME_MS = 7000;
const ANIMATION_DURATION_MS = 180;

interface ToastMessage {
  tone: Tone;
  title: string;
  message?: string;
}

let visibleToast: ToastMessage | null = null;

function presentToast(toast: ToastMessage) {
  visibleToast = toast;
  Toast.show({
    props: toast,
    visibilityTime:
      toast.tone === 'error' ? ERROR_VISIBILITY_TIME_MS : VISIBILITY_TIME_MS,
    onHide: () => {
      if (visibleToast === toast) {
        visibleToast = null;
      }
    },
  });
}

export function showToast(toast: ToastMessage): void {
  presentToast(toast);
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.message].filter(Boolean).join('. '),
  );
}

function ToastCard({tone, title, message}: ToastMessage) {
  const Icon = TONE_ICONS[tone];
  const {edge, text} = toneColors[tone];
  return (
    <Pressable
      role="alert"
      accessibilityHint="Dismisses the message"
      onPress={() => Toast.hide()}
      style={styles.toast}>
      <View style={[styles.edge, {backgroundColor: edge}]} />
      <Icon size={sizes.icon} color={text} />
      <View style={styles.text}>
        <TextScaleLimit value={1.5}>
          <AppText variant="subheading">{title}</AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </TextScaleLimit>
      </View>
    </Pressable>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would find it.
const TOAST_CONFIG: ToastConfig = {
  card: ({isVisible, props}: ToastConfigParams<ToastMessage>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      topOffset={insets.top + spacing.sm}
      animationConfig={{type: 'timing', duration}}
    />
  );
}

export function RootToastHost() {
  useEffect(
    () => () => {
      visibleToast = null;
    },
    [],
  );
  return <ToastHost />;
}

/**
 * The root's toast is beneath a modal, so a modal needs a host of its own. A
 * toast that is visible when the modal closes continues on the root's host.
 */
export function ModalToastHost() {
  useEffect(
    () => () => {
      if (visibleToast) {
        presentToast(visibleToast);
      }
    },
    [],
  );
  return <ToastHost />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.control,
    paddingRight: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  edge: {width: spacing.sm, alignSelf: 'stretch'},
  text: {flex: 1, paddingVertical: spacing.md},
});

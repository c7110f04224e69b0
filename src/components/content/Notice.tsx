import {Pressable, StyleSheet, View} from 'react-native';
import {
  pressedStyle,
  radii,
  sizes,
  spacing,
  toneColors,
  type Tone,
} from '../../theme';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
  type IconComponent,
} from '../icons';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: InfoIcon,
  info: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  error: CircleAlertIcon,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: {label: string; onPress(): void};
}

/** A tinted message within a screen. A screen reader announces an error. */
export function Notice({
  tone,
  title,
  message,
  icon: Icon = TONE_ICONS[tone],
  action,
}: NoticeProps) {
  const {background, text} = toneColors[tone];
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <Icon size={20} color={text} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="subheading" color={text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={text}>
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            style={({pressed}) => [styles.action, pressed && pressedStyle]}>
            <AppText variant="subheading" color={text} style={styles.link}>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  text: {flex: 1},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  link: {textDecorationLine: 'underline'},
});

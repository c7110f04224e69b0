import type {ReactNode} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, pressedStyle, sizes, spacing, type Tone} from '../../theme';
import {ChevronRightIcon, type IconComponent} from '../icons';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

/** In a narrower window, or with larger text, words beside the tile would break. */
const MIN_WIDTH_FOR_ROW = 220;

interface ListRowProps {
  /** Also the accessible name of a pressable row. */
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  iconTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can be a button. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a `Card` with `isList`, or of a `Sheet`. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width < MIN_WIDTH_FOR_ROW * fontScale;
  const styles = isStacked ? stackedStyles : rowStyles;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={title}
          accessibilityHint={subtitle}
          onPress={onPress}
          style={({pressed}) => [styles.content, pressed && pressedStyle]}>
          {content}
          {!trailing && !isStacked && (
            <ChevronRightIcon size={20} color={colors.iconMuted} />
          )}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const rowStyles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  trailing: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});

const stackedStyles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  content: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: {alignSelf: 'stretch'},
  trailing: {flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md},
});

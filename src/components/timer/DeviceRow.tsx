import {useContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, sizes, spacing, type Tone} from '../../theme';
import {AppText} from '../content/AppText';
import {StatusPill} from '../content/StatusPill';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {RefreshCwIcon, XIcon, type IconComponent} from '../icons';

const MIN_TEXT_WIDTH = 88;

export const LINK_STATUSES = {
  connected: {label: 'Connected', tone: 'success'},
  waiting: {label: 'Waiting', tone: 'warning'},
  connecting: {label: 'Connecting', tone: 'warning'},
  reconnecting: {label: 'Reconnecting', tone: 'warning'},
  lost: {label: 'Lost', tone: 'error'},
} as const satisfies Record<string, {label: string; tone: Tone}>;

interface DeviceRowProps {
  name: string;
  description: string;
  icon: IconComponent;
  status: keyof typeof LINK_STATUSES;
  /** Indents a device that is linked to the one above it. */
  isNested?: boolean;
  onRemove?(): void;
  /** Offered only while the device is lost. */
  onReconnect?(): void;
}

export function DeviceRow({
  name,
  description,
  icon: Icon,
  status,
  isNested = false,
  onRemove,
  onReconnect,
}: DeviceRowProps) {
  const {fontScale} = useWindowDimensions();
  const flexBasis =
    MIN_TEXT_WIDTH * Math.min(fontScale, useContext(TextScaleLimit));
  return (
    <View style={isNested && styles.nested}>
      <View style={styles.row}>
        <Icon size={sizes.icon} color={colors.textSecondary} />
        <View style={styles.summary}>
          <View style={[styles.text, {flexBasis}]}>
            <AppText variant="subheading">{name}</AppText>
            <AppText variant="caption">{description}</AppText>
          </View>
          <StatusPill {...LINK_STATUSES[status]} />
        </View>
        <View style={styles.action}>
          {onRemove && (
            <IconButton
              icon={XIcon}
              label={`Remove ${name}`}
              variant="plain"
              onPress={onRemove}
            />
          )}
        </View>
      </View>
      {status === 'lost' && onReconnect && (
        <Button
          label="Reconnect"
          accessibilityLabel={`Reconnect ${name}`}
          icon={RefreshCwIcon}
          variant="outline"
          onPress={onReconnect}
          style={styles.reconnect}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nested: {paddingLeft: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: 6},
  // The status wraps beneath large text.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginLeft: spacing.md,
  },
  text: {flexGrow: 1, flexShrink: 1},
  action: {width: sizes.touchTarget, marginRight: -spacing.md},
  reconnect: {minHeight: sizes.touchTarget, marginBottom: spacing.md},
});

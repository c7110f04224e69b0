import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {Button} from '../controls/Button';
import {EmergencyButton} from '../timer/EmergencyButton';
import {OverlayLayer} from './OverlayProvider';
import {Panel} from './Panel';

export interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called by the scrim and Android's back button. */
  onCancel(): void;
}

interface TimerAdditions {
  /** Fixes Emergency stop beneath the dialog, as its only red button. */
  onEmergency?(): void;
  /** Laid over the two buttons. */
  shield?: ReactNode;
}

/** The layout of `ConfirmDialog` and `TimerDialog`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  onEmergency,
  shield,
}: DialogProps & TimerAdditions) {
  return (
    <OverlayLayer onClose={onCancel}>
      <Panel
        label={title}
        position="center"
        onClose={onCancel}
        style={styles.dialog}>
        <TextScaleLimit value={1.5}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color={colors.textSecondary}>{message}</AppText>
            <View style={styles.actions}>
              <Button
                label={cancelLabel}
                variant="outline"
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive && !onEmergency ? 'danger' : 'primary'}
                onPress={onConfirm}
                style={styles.action}
              />
              {shield}
            </View>
          </ScrollView>
        </TextScaleLimit>
        {onEmergency && (
          <View style={styles.footer}>
            <EmergencyButton onPress={onEmergency} />
          </View>
        )}
      </Panel>
    </OverlayLayer>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  dialog: {maxWidth: 440, borderRadius: radii.sheet},
  content: {padding: PADDING, gap: spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: {flexGrow: 1, maxWidth: '100%'},
  footer: {
    padding: PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

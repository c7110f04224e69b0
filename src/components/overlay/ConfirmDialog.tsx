import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {Button} from '../controls/Button';
import {OverlayLayer} from './OverlayProvider';
import {Panel} from './Panel';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called by the scrim and Android's back button. */
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <OverlayLayer onClose={onCancel}>
      <Panel
        label={title}
        position="center"
        onClose={onCancel}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="outline" onPress={onCancel} />
          </View>
        </ScrollView>
      </Panel>
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {maxWidth: 400, borderRadius: radii.sheet},
  content: {padding: spacing.xl, gap: spacing.sm},
  actions: {marginTop: spacing.md, gap: spacing.sm},
});

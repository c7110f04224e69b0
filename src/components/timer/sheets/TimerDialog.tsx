import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {AppText} from '../../content/AppText';
import {Button} from '../../controls/Button';
import {OverlayLayer} from '../../overlay/OverlayProvider';
import {Panel} from '../../overlay/Panel';
import {DoubleTapShield} from '../DoubleTapShield';
import {EmergencyButton} from '../EmergencyButton';
import type {PanelProps} from './TimerSheet';

interface TimerDialogProps extends PanelProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/**
 * A confirmation with Emergency stop fixed beneath it. It is centred, so that
 * a double tap on its button does not land on the main button behind it.
 */
export function TimerDialog({
  panel: {closeOverlay, raiseEmergency},
  title,
  message,
  confirmLabel,
  onConfirm,
}: TimerDialogProps) {
  return (
    <OverlayLayer onClose={closeOverlay}>
      <Panel
        label={title}
        position="center"
        onClose={closeOverlay}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.5}>
            {message}
          </AppText>
          <View style={styles.actions}>
            <Button
              label="Cancel"
              variant="outline"
              onPress={closeOverlay}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
            <DoubleTapShield />
          </View>
        </ScrollView>
        <View style={styles.footer}>
          <EmergencyButton onPress={raiseEmergency} />
        </View>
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

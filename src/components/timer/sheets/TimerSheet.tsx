import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {Sheet} from '../../overlay/Sheet';
import {DoubleTapShield} from '../DoubleTapShield';
import {EmergencyButton} from '../EmergencyButton';
import type {TimerPanel} from '../useTimerPanel';

export interface PanelProps {
  panel: TimerPanel;
}

/** A sheet covers the screen's Emergency stop, so it has one of its own. */
export function TimerSheet({
  panel,
  title,
  children,
}: PanelProps & {title: string; children: ReactNode}) {
  return (
    <Sheet
      isVisible
      title={title}
      onClose={panel.closeOverlay}
      footer={
        <EmergencyButton
          onPress={panel.raiseEmergency}
          style={styles.emergency}
        />
      }>
      <View style={styles.content}>
        {children}
        <DoubleTapShield />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  emergency: {marginTop: spacing.sm},
});

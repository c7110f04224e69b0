import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../theme';
import {Button} from '../../controls/Button';
import {Sheet} from '../../overlay/Sheet';
import {DoubleTapShield} from '../DoubleTapShield';
import {EmergencyButton} from '../EmergencyButton';
import type {TimerPanel} from '../useTimerPanel';

export interface TimerPanelProps {
  panel: TimerPanel;
}

interface TimerSheetProps extends TimerPanelProps {
  title: string;
  /** Never scrolls away, so that Emergency stop is not mistaken for it. */
  action?: {label: string; onPress(): void};
  children: ReactNode;
}

/** A sheet covers the screen's Emergency stop, so it has one of its own. */
export function TimerSheet({panel, title, action, children}: TimerSheetProps) {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const footer = (
    <View style={[styles.footer, isLandscape && styles.row]}>
      {action && (
        <View style={isLandscape && styles.fill}>
          <Button {...action} />
          <DoubleTapShield />
        </View>
      )}
      <EmergencyButton
        onPress={panel.raiseEmergency}
        style={isLandscape && styles.fill}
      />
    </View>
  );
  return (
    <Sheet isVisible title={title} onClose={panel.closeOverlay} footer={footer}>
      <View style={styles.content}>
        {children}
        <DoubleTapShield />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  footer: {gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  fill: {flex: 1},
});

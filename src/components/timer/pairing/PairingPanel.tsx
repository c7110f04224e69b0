import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Pairing} from '../../../core';
import {sizes, spacing} from '../../../theme';
import type {TimerView} from '../../../timer';
import {EmptyState} from '../../content/EmptyState';
import {Button} from '../../controls/Button';
import {IconButton} from '../../controls/IconButton';
import {CircleAlertIcon, UsersIcon, WifiOffIcon, XIcon} from '../../icons';
import {Card} from '../../layout/Card';
import {GradientBackground} from '../../layout/GradientBackground';
import {TimerBar} from '../TimerBar';
import {PairingDetails, PairingQrCode} from './PairingDetails';

/** The title, the address, their hints and the gaps between them. */
const PORTRAIT_TEXT_HEIGHT = 180;

const PROBLEMS = {
  starting: {title: 'Getting ready to pair', isBusy: true},
  'no network': {
    title: 'Join the same Wi-Fi or a hotspot',
    message:
      'The code appears once this device is on a network. No internet is needed.',
    icon: WifiOffIcon,
    tone: 'warning',
  },
  failed: {
    title: 'Pairing could not start',
    message: 'The timer still works on this device.',
    icon: CircleAlertIcon,
    tone: 'error',
  },
} as const;

interface PairingPanelProps {
  pairing: Pairing;
  title: string;
  hint: string;
  view: TimerView;
  onRetry(): void;
  onEmergency(): void;
  onShowDevices?(): void;
  onClose(): void;
}

export function PairingPanel({
  pairing,
  title,
  hint,
  view,
  onRetry,
  onEmergency,
  onShowDevices,
  onClose,
}: PairingPanelProps) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  const width = windowSize.width - padding.paddingLeft - padding.paddingRight;
  const height = windowSize.height - padding.paddingTop - padding.paddingBottom;
  const isLandscape = width > height;
  const isReady = pairing.status === 'ready';
  const hasQrColumn = isLandscape && isReady;
  const columnWidth = hasQrColumn ? width * 0.55 : Math.min(width, 560);
  const bodyHeight =
    height - sizes.touchTarget - sizes.control - PORTRAIT_TEXT_HEIGHT;

  return (
    <View style={[styles.panel, padding]}>
      <GradientBackground />
      {hasQrColumn && (
        <View style={styles.qrColumn}>
          <PairingQrCode
            url={pairing.url}
            size={Math.min(height * 0.82, width * 0.38)}
          />
        </View>
      )}
      <View style={[styles.column, {width: columnWidth}]}>
        <View style={[styles.actions, hasQrColumn && styles.overlapping]}>
          {onShowDevices && (
            <IconButton
              icon={UsersIcon}
              label="Linked devices"
              variant="onDark"
              onPress={onShowDevices}
            />
          )}
          <IconButton
            icon={XIcon}
            label="Close pairing"
            variant="onDark"
            onPress={onClose}
          />
        </View>
        {isReady ? (
          <PairingDetails
            pairing={pairing}
            title={title}
            hint={hint}
            codeBox={{
              width: columnWidth * 0.85,
              height: isLandscape ? height * 0.25 : bodyHeight * 0.2,
            }}
            qrSize={
              isLandscape ? undefined : Math.min(width, bodyHeight * 0.62)
            }
          />
        ) : (
          <ScrollView contentContainerStyle={styles.problem}>
            <Card>
              <EmptyState {...PROBLEMS[pairing.status]}>
                {pairing.status === 'failed' && (
                  <Button label="Try again" onPress={onRetry} />
                )}
              </EmptyState>
            </Card>
          </ScrollView>
        )}
        <TimerBar view={view} width={columnWidth} onEmergency={onEmergency} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  qrColumn: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  column: {gap: spacing.xs},
  actions: {flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm},
  overlapping: {marginBottom: -spacing.sm},
  problem: {flexGrow: 1, justifyContent: 'center'},
});

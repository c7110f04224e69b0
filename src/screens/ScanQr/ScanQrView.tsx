import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  AppText,
  Button,
  Card,
  KeyboardIcon,
  Notice,
  useAnnouncement,
} from '../../components';
import {colors} from '../../theme';
import {styles} from './styles';

const VIEWFINDER_CORNERS =
  'M8 26V16a8 8 0 0 1 8-8h10M74 8h10a8 8 0 0 1 8 8v10M92 74v10a8 8 0 0 1-8 8H74M26 92H16a8 8 0 0 1-8-8V74';

const FOREIGN_CODE_TITLE = 'That is not a Linelight code';

interface ScanQrViewProps {
  /** Null while the camera is off. */
  camera: ReactNode;
  hasForeignCode: boolean;
  onEnterCode(): void;
}

export function ScanQrView({
  camera,
  hasForeignCode,
  onEnterCode,
}: ScanQrViewProps) {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  useAnnouncement(hasForeignCode ? FOREIGN_CODE_TITLE : undefined);
  return (
    <View style={isLandscape ? styles.landscape : styles.portrait}>
      <View style={styles.camera}>
        {camera}
        <View style={styles.viewfinder} aria-hidden>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={VIEWFINDER_CORNERS}
              fill="none"
              stroke={colors.textOnDark}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {hasForeignCode && (
          <View style={styles.warning}>
            <Notice tone="warning" message={FOREIGN_CODE_TITLE} />
          </View>
        )}
      </View>
      <View style={isLandscape && styles.sideColumn}>
        <Card>
          <View>
            <AppText variant="heading" isCentered>
              Point at the display’s QR code
            </AppText>
            <AppText variant="caption" isCentered>
              No code on it? Tap its screen, then Pairing.
            </AppText>
          </View>
          <Button
            label="Enter code + address"
            icon={KeyboardIcon}
            variant="outline"
            onPress={onEnterCode}
          />
        </Card>
      </View>
    </View>
  );
}

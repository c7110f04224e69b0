import {ScrollView, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type {Pairing} from '../../../core';
import {colors, radii, spacing} from '../../../theme';
import {AppText} from '../../content/AppText';
import {ClockText} from '../ClockText';

/** Four modules of a code that is 25 modules wide, as the standard asks. */
const QUIET_ZONE_FRACTION = 4 / 25;

/** Beside a code of this height, which a tablet has, the text is larger too. */
const LARGE_CODE_HEIGHT = 140;

/** A longer device name takes a smaller type, to keep the address in view. */
const MAX_SHORT_TITLE_LENGTH = 24;

export function PairingQrCode({url, size}: {url: string; size: number}) {
  return (
    <View accessible role="img" aria-label="Pairing QR code" style={styles.qr}>
      <QRCode
        value={url}
        size={size}
        quietZone={size * QUIET_ZONE_FRACTION}
        color={colors.text}
        backgroundColor={colors.card}
      />
    </View>
  );
}

interface PairingDetailsProps {
  pairing: Extract<Pairing, {status: 'ready'}>;
  title: string;
  hint: string;
  codeBox: {width: number; height: number};
  /** Set if the QR code goes between the title and the code. */
  qrSize?: number;
}

export function PairingDetails({
  pairing: {url, code, address},
  title,
  hint,
  codeBox,
  qrSize,
}: PairingDetailsProps) {
  const isCentered = qrSize !== undefined;
  const variant = codeBox.height >= LARGE_CODE_HEIGHT ? 'hero' : 'title';
  const isTitleLong =
    variant === 'title' && title.length > MAX_SHORT_TITLE_LENGTH;
  const text = {isCentered, maxFontSizeMultiplier: 1.1};
  const primary = {...text, color: colors.textOnDark};
  const secondary = {...text, color: colors.textOnDarkSecondary};
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isCentered && styles.centered]}>
      <View>
        <AppText
          {...primary}
          role="heading"
          variant={isTitleLong ? 'heading' : variant}>
          {title}
        </AppText>
        <AppText {...secondary}>{hint}</AppText>
      </View>
      {isCentered && <PairingQrCode url={url} size={qrSize} />}
      <View accessible role="img" aria-label={`Code ${[...code].join(' ')}`}>
        <ClockText
          {...codeBox}
          text={code}
          color={colors.accent}
          testID="pair-code"
        />
      </View>
      <View>
        <AppText {...primary} variant={variant} testID="pair-address">
          {address}
        </AppText>
        <AppText {...secondary} variant="caption">
          On a computer or TV, open this address in the browser.
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  qr: {borderRadius: radii.card, overflow: 'hidden'},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  centered: {alignItems: 'center'},
});

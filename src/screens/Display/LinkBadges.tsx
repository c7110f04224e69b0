import {StyleSheet, View} from 'react-native';
import {
  AppText,
  CheckIcon,
  SmartphoneIcon,
  WifiIcon,
  WifiOffIcon,
  XIcon,
} from '../../components';
import {colors, radii, spacing, toneColors} from '../../theme';
import {SIDES, type Side} from '../../timer';

const BADGE_HEIGHT = 24;
const ICON_SIZE = 13;
/** Opaque, so that white text is legible over every phase colour. */
const BADGE_FILL = '#262F3E';

const CONNECTIONS = {
  simple: {label: 'Simple mode', icon: SmartphoneIcon, tone: null},
  unlinked: {label: 'Not linked', icon: WifiIcon, tone: null},
  connected: {label: 'Connected', icon: WifiIcon, tone: null},
  reconnecting: {label: 'Reconnecting', icon: WifiOffIcon, tone: 'warning'},
  lost: {label: 'Lost', icon: WifiOffIcon, tone: 'error'},
} as const;

export interface LinkSummary {
  connection: keyof typeof CONNECTIONS;
  /** The sides whose remote is connected. Null unless the format is an arena. */
  arenaSides: Side[] | null;
}

export function getBadgesHeight({arenaSides}: LinkSummary): number {
  return arenaSides ? 2 * BADGE_HEIGHT + spacing.xs : BADGE_HEIGHT;
}

function RemoteBadge({side, isPresent}: {side: Side; isPresent: boolean}) {
  const Icon = isPresent ? CheckIcon : XIcon;
  const {background, text} = isPresent
    ? toneColors.success
    : {background: BADGE_FILL, text: colors.textOnDark};
  return (
    <View
      accessible
      role="img"
      aria-label={`Remote ${side} ${isPresent ? 'connected' : 'not connected'}`}
      style={[styles.badge, styles.remote, {backgroundColor: background}]}>
      <SmartphoneIcon size={ICON_SIZE} color={text} />
      <AppText variant="badge" color={text} allowFontScaling={false}>
        {side}
      </AppText>
      <Icon size={ICON_SIZE} color={text} />
    </View>
  );
}

/** The connection badge and, in an arena, which archers' remotes are present. */
export function LinkBadges({connection, arenaSides}: LinkSummary) {
  const {label, icon: Icon, tone} = CONNECTIONS[connection];
  const {background, text} = tone
    ? toneColors[tone]
    : {background: BADGE_FILL, text: colors.textOnDark};
  return (
    <View style={styles.badges}>
      <View
        testID="connection-badge"
        style={[styles.badge, {backgroundColor: background}]}>
        <Icon size={ICON_SIZE} color={text} />
        <AppText variant="badge" color={text} allowFontScaling={false}>
          {label}
        </AppText>
      </View>
      {arenaSides && (
        <View style={styles.remotes}>
          {SIDES.map(side => (
            <RemoteBadge
              key={side}
              side={side}
              isPresent={arenaSides.includes(side)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {alignItems: 'center', gap: spacing.xs},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: BADGE_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  remotes: {flexDirection: 'row', gap: spacing.xs},
  remote: {gap: 2, paddingHorizontal: 6},
});

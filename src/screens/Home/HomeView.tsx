import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Card,
  Columns,
  IconButton,
  ListRow,
  Logo,
  MonitorIcon,
  RadioIcon,
  Screen,
  SettingsIcon,
  ShieldCheckIcon,
  TimerIcon,
  useColumnLayout,
} from '../../components';
import {colors} from '../../theme';
import {styles} from './styles';

const MIN_HEIGHT_FOR_HERO = 640;

interface HomeViewProps {
  /** The session to resume, or the format to shoot again. */
  mainCard: ReactNode;
  onSimpleMode(): void;
  onBeDisplay(): void;
  onRemoteControl(): void;
  onSettings(): void;
}

export function HomeView({
  mainCard,
  onSimpleMode,
  onBeDisplay,
  onRemoteControl,
  onSettings,
}: HomeViewProps) {
  const {height} = useWindowDimensions();
  const {isWide, maxWidth} = useColumnLayout();
  return (
    <Screen
      title="Linelight"
      maxWidth={maxWidth}
      leading={<Logo size={40} />}
      action={
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          variant="onDark"
          onPress={onSettings}
        />
      }
      hero={
        height >= MIN_HEIGHT_FOR_HERO && (
          <AppText
            variant="hero"
            color={colors.textOnDark}
            maxFontSizeMultiplier={1.2}
            style={[styles.hero, isWide && styles.wideHero]}>
            The line is ready{'\n'}when you are.
          </AppText>
        )
      }>
      <Columns
        first={mainCard}
        second={
          <>
            <Card isList>
              <ListRow
                icon={TimerIcon}
                title="Simple mode"
                subtitle="This device runs the timer by itself"
                onPress={onSimpleMode}
              />
            </Card>
            <Card isList>
              <ListRow
                icon={MonitorIcon}
                title="Be a display"
                subtitle="Show the timer, driven by a remote"
                onPress={onBeDisplay}
              />
            </Card>
            <Card isList>
              <ListRow
                icon={RadioIcon}
                title="Remote control"
                subtitle="Drive up to 8 displays"
                onPress={onRemoteControl}
              />
            </Card>
          </>
        }
      />
      <View style={styles.privacy}>
        <ShieldCheckIcon size={16} color={colors.textSecondary} />
        <AppText variant="caption" style={styles.privacyText}>
          No account. Nothing is uploaded.
        </AppText>
      </View>
    </Screen>
  );
}

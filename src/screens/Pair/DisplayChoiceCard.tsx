import {View} from 'react-native';
import {AppText, Card, ListRow, type IconComponent} from '../../components';
import {formatAddress} from '../../network';
import {colors, sizes} from '../../theme';
import type {DisplayChoice} from './displayChoices';
import {styles} from './styles';
import {usePairLayout} from './usePairLayout';

interface DisplayChoiceCardProps {
  title: string;
  icon: IconComponent;
  choices: readonly DisplayChoice[];
  onChoose(choice: DisplayChoice): void;
}

interface ChoiceRowProps {
  choice: DisplayChoice;
  icon: IconComponent;
  onPress(): void;
}

function ChoiceTile({choice: {code}, icon: Icon}: ChoiceRowProps) {
  const textProps = {color: colors.primaryDark, allowFontScaling: false};
  return (
    <View style={styles.tile}>
      {code ? (
        <>
          <AppText {...textProps} variant="numeral">
            {code}
          </AppText>
          <AppText {...textProps} variant="badge" style={styles.tileUnit}>
            code
          </AppText>
        </>
      ) : (
        <Icon size={sizes.icon} color={colors.primary} />
      )}
    </View>
  );
}

function ChoiceRow(props: ChoiceRowProps) {
  const {choice, onPress} = props;
  const {name, code, rememberedCode, isLinked} = choice;
  const {hasTiles} = usePairLayout();
  const leading = hasTiles && <ChoiceTile {...props} />;
  if (isLinked) {
    return <ListRow title={name} subtitle="Already linked" leading={leading} />;
  }
  const address =
    code || rememberedCode ? formatAddress(choice) : 'Tap to enter its code';
  return (
    <ListRow
      title={name}
      subtitle={code && !hasTiles ? `Code ${code}` : address}
      leading={leading}
      onPress={onPress}
    />
  );
}

export function DisplayChoiceCard({
  title,
  icon,
  choices,
  onChoose,
}: DisplayChoiceCardProps) {
  return (
    <Card isList>
      <AppText
        role="heading"
        variant="subheading"
        color={colors.textSecondary}
        style={styles.listTitle}>
        {title}
      </AppText>
      {choices.map(choice => (
        <ChoiceRow
          key={choice.deviceId}
          choice={choice}
          icon={icon}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Card>
  );
}

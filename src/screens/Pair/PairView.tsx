import {View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  HistoryIcon,
  KeyboardIcon,
  ListRow,
  ScanLineIcon,
  SegmentedControl,
  TabletIcon,
  TvIcon,
} from '../../components';
import type {PairRole} from '../../core';
import {colors} from '../../theme';
import {DisplayChoiceCard} from './DisplayChoiceCard';
import type {DisplayChoice} from './displayChoices';
import {SearchState} from './SearchState';
import {styles} from './styles';
import type {DisplaySearch} from './useDisplaySearch';
import {usePairLayout} from './usePairLayout';

const ROLE_OPTIONS = [
  {value: 'director', label: 'Director'},
  {value: 'A', label: 'Archer A'},
  {value: 'B', label: 'Archer B'},
] as const;

interface PairViewProps {
  pairRole: PairRole;
  /** True if this device already controls a session, and so is the director. */
  isAddingDisplay: boolean;
  search: DisplaySearch;
  nearby: readonly DisplayChoice[];
  remembered: readonly DisplayChoice[];
  onRoleChange(pairRole: PairRole): void;
  onChoose(choice: DisplayChoice): void;
  onScan(): void;
  onEnterCode(): void;
  onUseComputer(): void;
}

function MethodCard(props: PairViewProps) {
  const {pairRole, isAddingDisplay, onRoleChange, onScan, onEnterCode} = props;
  return (
    <Card>
      {isAddingDisplay ? (
        <AppText variant="caption">
          The new display joins this session, even in the middle of an end.
        </AppText>
      ) : (
        <View style={styles.group}>
          <AppText variant="subheading" color={colors.textSecondary}>
            Join as
          </AppText>
          <SegmentedControl
            label="Join as"
            options={ROLE_OPTIONS}
            value={pairRole}
            onChange={onRoleChange}
          />
          <AppText variant="caption">
            {pairRole === 'director'
              ? 'You start and stop the line.'
              : 'You end your own turn in an arena.'}
          </AppText>
        </View>
      )}
      <View style={styles.group}>
        <Button label="Scan QR" icon={ScanLineIcon} onPress={onScan} />
        <Button
          label="Enter code + address"
          icon={KeyboardIcon}
          variant="outline"
          onPress={onEnterCode}
        />
      </View>
    </Card>
  );
}

function DisplayCards({search, nearby, remembered, onChoose}: PairViewProps) {
  return (
    <>
      {nearby.length > 0 ? (
        <DisplayChoiceCard
          title="Displays nearby"
          icon={TabletIcon}
          choices={nearby}
          onChoose={onChoose}
        />
      ) : (
        <Card>
          <SearchState search={search} />
        </Card>
      )}
      {remembered.length > 0 && (
        <DisplayChoiceCard
          title="Remembered devices"
          icon={HistoryIcon}
          choices={remembered}
          onChoose={onChoose}
        />
      )}
    </>
  );
}

/** The lists follow the buttons, so a display that appears moves neither of them. */
export function PairView(props: PairViewProps) {
  const {hasTwoColumns, hasTiles} = usePairLayout();
  const computerCard = props.pairRole === 'director' && (
    <Card isList>
      <ListRow
        title="Use a computer or TV"
        subtitle="Any browser is a display"
        icon={hasTiles ? TvIcon : undefined}
        onPress={props.onUseComputer}
      />
    </Card>
  );
  return hasTwoColumns ? (
    <View style={styles.columns}>
      <View style={styles.column}>
        <MethodCard {...props} />
        {computerCard}
      </View>
      <View style={styles.column}>
        <DisplayCards {...props} />
      </View>
    </View>
  ) : (
    <View style={styles.stack}>
      <MethodCard {...props} />
      <DisplayCards {...props} />
      {computerCard}
    </View>
  );
}

import {memo} from 'react';
import {View} from 'react-native';
import {AppText, IconButton, ListRow, PencilIcon} from '../../components';
import {colors} from '../../theme';
import {describeFormat, type Format} from '../../timer';
import {styles} from './styles';

const MAX_TILE_FONT_SCALE = 1.3;

const BUILT_IN_SUBTITLES: Partial<Record<string, string>> = {
  match: 'Alternating arrows',
  arena: 'One remote for each archer',
  team_alternating: 'Two clocks, turns of 3 arrows',
  mixed_team_alternating: 'Two clocks, turns of 2 arrows',
};

function TimeTile({format}: {format: Format}) {
  const {perArrowSec, holdSec, pyramidPeak, shootSec} = format;
  return (
    <View style={styles.timeTile}>
      <AppText
        variant="numeral"
        color={colors.primaryDark}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {perArrowSec ?? holdSec ?? pyramidPeak ?? shootSec}
      </AppText>
      <AppText
        variant="badge"
        color={colors.primaryDark}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.timeUnit}>
        sec
      </AppText>
    </View>
  );
}

interface FormatRowProps {
  format: Format;
  onPress(format: Format): void;
  onEdit?(format: Format): void;
}

/** Memoized, since a list renders all of its rows again for each new batch. */
export const FormatRow = memo(function FormatListRow({
  format,
  onPress,
  onEdit,
}: FormatRowProps) {
  return (
    <ListRow
      title={format.name}
      subtitle={BUILT_IN_SUBTITLES[format.id] ?? describeFormat(format)}
      leading={<TimeTile format={format} />}
      onPress={() => onPress(format)}
      trailing={
        onEdit && (
          <IconButton
            icon={PencilIcon}
            label={`Edit ${format.name}`}
            onPress={() => onEdit(format)}
          />
        )
      }
    />
  );
});

import {useWindowDimensions} from 'react-native';

// Both widths are in points at the default text size.
const MIN_WIDTH_FOR_TWO_COLUMNS = 660;
const MIN_WIDTH_FOR_TILES = 280;

export function usePairLayout() {
  const {width, fontScale} = useWindowDimensions();
  return {
    hasTwoColumns: width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS,
    /** False if large text needs the whole width of a row. */
    hasTiles: width / fontScale >= MIN_WIDTH_FOR_TILES,
  };
}

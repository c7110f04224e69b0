import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';

interface CardProps {
  /** Separates the children with dividers. Rows have their own vertical padding. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Divider() {
  return <View style={styles.divider} />;
}

function insertDividers(children: ReactNode) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

export function Card({isList = false, style, testID, children}: CardProps) {
  return (
    <View
      style={[styles.card, isList ? styles.list : styles.padded, style]}
      testID={testID}>
      {isList ? insertDividers(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
  },
  padded: {paddingVertical: spacing.lg, gap: spacing.md},
  list: {paddingVertical: 2},
  divider: {height: 1, backgroundColor: colors.divider},
});

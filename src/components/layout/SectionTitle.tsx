import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {AppText} from '../content/AppText';

export function SectionTitle({children}: {children: string}) {
  return (
    <AppText
      role="heading"
      variant="subheading"
      color={colors.textSecondary}
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginHorizontal: spacing.xs,
  },
});

import {useContext, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {CoveredTimerContext} from '../timer/CoveredTimerContext';
import {ScreenBody} from './ScreenBody';
import {ScreenColumn} from './ScreenColumn';
import {ScreenFooter} from './ScreenFooter';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
}

/** A screen whose children are followed by a virtualized list of any length. */
export function ListScreen<Item extends {id: string}>({
  items,
  renderItem,
  children,
  ...frameProps
}: ListScreenProps<Item>) {
  const insets = useSafeAreaInsets();
  const isTimerCovered = useContext(CoveredTimerContext) !== null;
  const footerPadding = {paddingBottom: Math.max(insets.bottom, spacing.md)};
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={items}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={
          !isTimerCovered && {paddingBottom: insets.bottom}
        }
        ListHeaderComponent={
          <ScreenBody style={styles.header}>{children}</ScreenBody>
        }
        renderItem={({item}) => (
          <View style={styles.item}>
            <ScreenColumn>{renderItem(item)}</ScreenColumn>
          </View>
        )}
      />
      {isTimerCovered && (
        <ScreenColumn style={[styles.footer, footerPadding]}>
          <ScreenFooter />
        </ScreenColumn>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.sm},
  item: {paddingBottom: spacing.md, backgroundColor: colors.background},
});

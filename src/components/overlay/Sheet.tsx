import {useContext, useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../../theme';
import {AppText} from '../content/AppText';
import {TextScaleLimit} from '../content/TextScaleLimit';
import {IconButton} from '../controls/IconButton';
import {XIcon} from '../icons';
import {CoveredTimerContext} from '../timer/CoveredTimerContext';
import {EmergencyButton} from '../timer/EmergencyButton';
import {OverlayLayer} from './OverlayProvider';
import {Panel} from './Panel';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the button named "Close", the scrim and Android's back button. */
  onClose(): void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Any number of sheets and dialogs can be open; the latest is on top. */
export function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const coveredTimer = useContext(CoveredTimerContext);
  const scrollView = useRef<ScrollView>(null);
  if (!isVisible) {
    return null;
  }
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  return (
    <OverlayLayer onClose={onClose}>
      <Panel
        label={title}
        position="bottom"
        onClose={onClose}

        style={[styles.sheet, {paddingBottom}]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
        </View>
        {/* The scroll bar shows that there is more below the last visible row. */}
        <ScrollView
          ref={scrollView}
          persistentScrollbar
          onContentSizeChange={() =>
            scrollView.current?.flashScrollIndicators()
          }
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {(footer || coveredTimer) && (
          <View style={styles.footer}>
            <TextScaleLimit value={1.4}>{footer}</TextScaleLimit>
            {coveredTimer && (
              <EmergencyButton onPress={coveredTimer.raiseEmergency} />
            )}
          </View>
        )}
      </Panel>
    </OverlayLayer>
  );
}

const SIDE_PADDING = 20;

const styles = StyleSheet.create({
  sheet: {
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SIDE_PADDING,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1},
  content: {paddingHorizontal: SIDE_PADDING, gap: spacing.sm},
  footer: {
    paddingHorizontal: SIDE_PADDING,
    paddingTop: spacing.md,
    gap: spacing.sm,
  },
});

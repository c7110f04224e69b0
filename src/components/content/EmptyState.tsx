import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, spacing, type Tone} from '../../theme';
import type {IconComponent} from '../icons';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

/** The centred content of a `Card` in an empty, loading or failed state. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  isBusy = false,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.summary} aria-live="polite">
        {isBusy ? (
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        ) : (
          icon && <IconTile icon={icon} tone={tone} />
        )}
        <View>
          <AppText variant="heading" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" isCentered>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  summary: {alignItems: 'center', gap: spacing.md, padding: spacing.sm},
});

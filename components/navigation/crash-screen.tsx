import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { EmptyView } from '../empty-view';
import { Text } from '../text';
import { AppProviders } from './app-providers';

function CrashMessage({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.canvas }} contentContainerStyle={styles.content}>
      <EmptyView
        illustration="error"
        title="Something boiled over"
        message="Ovenbell couldn’t show this screen. Your dinners and alarms are safe."
        actions={[{ label: 'Try again', icon: 'retry', onPress: () => void retry() }]}
      >
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={4} selectable>
          {error.message}
        </Text>
      </EmptyView>
    </ScrollView>
  );
}

/** Replaces the root layout after a render error. The store lives above it, so no data or alarm is lost. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashMessage {...props} />
    </AppProviders>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.xl } });

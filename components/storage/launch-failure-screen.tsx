import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { EmptyView } from '../empty-view';
import { AppProviders } from '../navigation/app-providers';

type LaunchFailureProps = { onRetry: () => void };

function LaunchFailureMessage({ onRetry }: LaunchFailureProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.canvas }} contentContainerStyle={styles.content}>
      <EmptyView
        illustration="error"
        title="Couldn’t open your dinners"
        message="This phone’s storage didn’t answer. Nothing has been changed. If it happens again, free up some space or restart the phone."
        actions={[{ label: 'Try again', icon: 'retry', onPress: onRetry }]}
      />
    </ScrollView>
  );
}

/** Shown instead of the routes when the store cannot be opened. It uses the default settings. */
export function LaunchFailureScreen(props: LaunchFailureProps): ReactElement {
  return (
    <AppProviders>
      <LaunchFailureMessage {...props} />
    </AppProviders>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.xl } });

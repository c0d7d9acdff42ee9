import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useStorageStatus } from '@/hooks/use-storage-status';

import { Banner } from '../banner';

/** Reports a refused edit or a failed write on whichever screen is in front. */
export function SaveFailureBanner(): ReactElement | null {
  const { hasFailedWrites, retryWrites, refusalMessage, dismissRefusal } = useStorageStatus();
  if (!hasFailedWrites && refusalMessage === null) return null;
  return (
    <View style={styles.container}>
      {refusalMessage === null ? (
        <Banner
          tone="danger"
          title="Your latest changes aren’t saved yet"
          message="Keep Ovenbell open while it keeps trying. Freeing up storage space may help."
          actions={[{ label: 'Try again', onPress: retryWrites }]}
        />
      ) : (
        <Banner
          tone="danger"
          title="That change wasn’t made"
          message={refusalMessage}
          actions={[{ label: 'OK', variant: 'outline', onPress: dismissRefusal }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + SPACING.gutter * 2,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});

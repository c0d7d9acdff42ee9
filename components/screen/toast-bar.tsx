import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { toastAtom } from '@/hooks/use-toast';

import { SpringPressable } from '../spring-pressable';
import { HStack } from '../stack';
import { Text } from '../text';

export function ToastBar(): ReactElement | null {
  const { colors } = useTheme();
  const [toast, setToast] = useAtom(toastAtom);

  if (!toast) return null;

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => setToast(null)}
      elevation={0}
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={[styles.snackbar, { backgroundColor: colors.inverse }]}
    >
      <HStack gap="md">
        <Text variant="bodySmall" weight="bold" color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
        {toast.onUndo && (
          <SpringPressable accessibilityLabel="Undo" onPress={handleUndo} style={styles.undoButton}>
            <Text weight="black" color="primary">
              Undo
            </Text>
          </SpringPressable>
        )}
      </HStack>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { margin: 0, borderRadius: RADIUS.card },
  content: { marginVertical: 0, justifyContent: 'center' },
  message: { flex: 1, paddingVertical: 14 },
  undoButton: { minHeight: 48, minWidth: 48, alignItems: 'center', justifyContent: 'center' },
});

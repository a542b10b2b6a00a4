import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import { ToastContext, type ShowToast } from '../../hooks/useToast';
import { ToastClearanceContext } from '../../hooks/useToastClearance';
import { Toast, type ToastEntry } from './Toast';

/** Toasts stack, newest on top, so that each Undo stays available for its own duration. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ToastEntry[]>([]);
  const [clearance, setClearance] = useState(0);
  const lastIdRef = useRef(0);

  const showToast = useCallback<ShowToast>((request) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    lastIdRef.current += 1;
    const toast = { ...request, id: lastIdRef.current };
    setToasts((current) => [toast, ...current]);
  }, []);

  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);

  return (
    <ToastContext value={showToast}>
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      {toasts.length > 0 && (
        <View style={styles.stack(insets.bottom + clearance + SPACING.sm)}>
          <ScrollView alwaysBounceVertical={false}>
            {toasts.map((toast) => (
              <Toast key={toast.id} toast={toast} onDismiss={dismissToast} />
            ))}
          </ScrollView>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stack: (bottom: number) => ({
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom,
    maxHeight: '25%',
  }),
});

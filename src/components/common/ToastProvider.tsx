import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { SIZES, SPACING } from '../../constants/tokens';
import { ToastContext, type ShowToast } from '../../hooks/useToast';
import { Toast, type ToastEntry } from './Toast';

/** Toasts stack, newest on top, so that each Undo stays available for its own duration. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ToastEntry[]>([]);
  const lastIdRef = useRef(0);

  const showToast = useCallback<ShowToast>((request) => {
    lastIdRef.current += 1;
    const toast = { ...request, id: lastIdRef.current };
    setToasts((current) => [toast, ...current]);
  }, []);

  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toasts.length > 0 && (
        <View style={styles.stack(insets.bottom)}>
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
  stack: (bottomInset: number) => ({
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: bottomInset + SIZES.bottomClearance,
    maxHeight: '25%',
  }),
});

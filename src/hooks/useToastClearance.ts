import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const ToastClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps toasts `height` above the bottom safe area while this screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = useRequiredContext(ToastClearanceContext, 'ToastClearanceContext');
  useFocusEffect(useCallback(() => setClearance(height), [height, setClearance]));
}

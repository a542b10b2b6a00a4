import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (request: ToastRequest) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

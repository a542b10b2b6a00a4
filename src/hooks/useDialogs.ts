import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  /** Names the action, such as "Delete goal". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Swaps the buttons, so that a double tap cannot confirm two dialogs in a row. */
  isCancelFirst?: boolean;
}

export interface MenuItem {
  label: string;
  icon?: keyof typeof Ionicons.glyphMap;
  emoji?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export interface MenuRequest {
  title: string;
  items: MenuItem[];
}

export interface Option<Value> {
  value: Value;
  label: string;
  emoji?: string;
}

interface OptionsRequest<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface Dialogs {
  /** Resolves to the user's answer, or to undefined when the dialog is dismissed without one. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean | undefined>;
  showMenu: (request: MenuRequest) => void;
  showOptions: <Value>(request: OptionsRequest<Value>) => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}

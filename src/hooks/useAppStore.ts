import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Selects once, on mount. An editor keeps rendering the value while it closes after a delete. */
export function useInitialSelection<Value>(selectValue: (state: RootState) => Value): Value {
  const store = useAppStore();
  const [value] = useState(() => selectValue(store.getState()));
  return value;
}

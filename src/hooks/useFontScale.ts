import { useWindowDimensions } from 'react-native';

import { useServices } from './useServices';

const LARGE_TEXT_SCALE = 1.3;

/** The effective text scale: the system's setting times the entry point's multiplier. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useServices().textScale;
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

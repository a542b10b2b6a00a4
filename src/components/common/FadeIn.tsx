import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '../../constants/tokens';

export function FadeIn({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: DURATIONS_MS.fade }));
  }, [opacity]);
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

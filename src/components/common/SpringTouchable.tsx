import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Touchable, type TouchableProps } from './Touchable';

const PRESSED_SCALE = 0.97;

export function SpringTouchable(
  props: Omit<TouchableProps, 'onPressIn' | 'onPressOut'>,
): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[{ maxWidth: '100%' }, animatedStyle]}>
      <Touchable
        {...props}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
        onPressOut={() => scale.set(withSpring(1))}
      />
    </Animated.View>
  );
}

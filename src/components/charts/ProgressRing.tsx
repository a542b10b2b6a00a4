import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { getTint } from '../../constants/colors';
import { DURATIONS_MS } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { AppText, type TextVariant } from '../common/AppText';

interface ProgressRingProps {
  percent: number;
  color: string;
  size: number;
  textVariant: TextVariant;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_RATIO = 0.1;
const MAX_FONT_RATIO = 0.22;

export function ProgressRing({
  percent,
  color,
  size,
  textVariant,
}: ProgressRingProps): ReactElement {
  const { formatPercent } = useFormat();
  const strokeWidth = size * STROKE_RATIO;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(percent / 100, { duration: DURATIONS_MS.ringSweep }));
  }, [percent, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={styles.ring(size)}>
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={getTint(color)} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant={textVariant} maxFontSize={size * MAX_FONT_RATIO}>
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: (size: number) => ({
    width: size,
    height: size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  }),
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

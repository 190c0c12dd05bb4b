import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

/** Lets the screen's own transition finish first. */
const START_DELAY_MS = 250;
const DROP_MS = 320;
const RAISED_SCALE = 2.2;
const PRESSED_SCALE = 0.94;

export const STAMP_LANDING_MS = START_DELAY_MS + DROP_MS;

/** Drops its content onto the page. With Reduce Motion, Reanimated skips all but the fade. */
export function StampDrop({ children }: PropsWithChildren) {
  const scale = useSharedValue(RAISED_SCALE);
  const opacity = useSharedValue(0);

  useEffect(() => {
    const drop = withTiming(PRESSED_SCALE, { duration: DROP_MS, easing: Easing.in(Easing.cubic) });
    const settle = withSpring(1, { duration: 350, dampingRatio: 0.45 });
    const fade = withTiming(1, { duration: DROP_MS, reduceMotion: ReduceMotion.Never });
    scale.set(withDelay(START_DELAY_MS, withSequence(drop, settle)));
    opacity.set(withDelay(START_DELAY_MS, fade, ReduceMotion.Never));
  }, [opacity, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

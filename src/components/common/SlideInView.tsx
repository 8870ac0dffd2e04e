import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const DURATION_MS = 180;
const OFFSET = 24;

/** Slides up as it mounts, unless the user reduces motion. */
export function SlideInView({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : OFFSET));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, translateY]);

  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY }] }]} />;
}

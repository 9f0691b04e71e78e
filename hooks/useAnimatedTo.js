import { useEffect, useState } from "react";
import { Animated } from "react-native";
import theme from "../styles/theme";
import useReducedMotion from "./useReducedMotion";

/** An animated value that springs to `target`, or jumps there when motion is reduced. */
export default function useAnimatedTo(target, from = target) {
  const [value] = useState(() => new Animated.Value(from));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      overshootClamping: true,
      ...theme.motion.spring,
      useNativeDriver: true,
    });
    spring.start();
    return () => spring.stop();
  }, [value, target, isMotionReduced]);
  return value;
}

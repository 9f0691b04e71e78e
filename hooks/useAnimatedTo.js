import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";
import theme from "../styles/theme";
import useReducedMotion from "./useReducedMotion";

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== "web" };

/** An animated value that springs to `target`, or jumps there when motion is reduced. */
export default function useAnimatedTo(target, from = target) {
  const [value] = useState(() => new Animated.Value(from));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      overshootClamping: true,
      ...theme.motion.spring,
      ...NATIVE_DRIVER,
    });
    spring.start();
    return () => spring.stop();
  }, [value, target, reduced]);
  return value;
}

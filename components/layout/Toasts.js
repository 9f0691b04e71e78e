import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import useReducedMotion from "../../hooks/useReducedMotion";
import theme from "../../styles/theme";
import AppText from "../common/AppText";

const CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <AppText variant="label" color="card" align="center">
          {text1}
        </AppText>
      </View>
    ),
};

const NO_ANIMATION = { type: "timing", duration: 0 };

function Toasts() {
  const isMotionReduced = useReducedMotion();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={CONFIG}
        topOffset={top + theme.size.thumb + theme.space.md}
        bottomOffset={bottom + theme.size.mosaic}
        visibilityTime={theme.motion.toast}
        swipeable={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none", overflow: "hidden" },
  toast: {
    pointerEvents: "none",
    marginHorizontal: theme.space.xl,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.inkRaised,
    boxShadow: theme.shadow.floating,
  },
});

export default Toasts;

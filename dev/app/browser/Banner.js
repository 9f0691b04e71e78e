import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { Pressable, StyleSheet, Text, View } from "react-native";
import theme from "../../../styles/theme";

const { color, space, radius, size, type } = theme;

const SHOWN_MS = 5000;
const EVENT = "dev.banner";

export function showBanner(detail) {
  dispatchEvent(new CustomEvent(EVENT, { detail }));
}

/** Stands in for the system's banner. It hangs below the header, clear of Back. */
function Banner() {
  const [banner, setBanner] = useState(null);

  useEffect(() => {
    const handleBanner = ({ detail }) => setBanner(detail);
    addEventListener(EVENT, handleBanner);
    return () => removeEventListener(EVENT, handleBanner);
  }, []);

  useEffect(() => {
    const timer = banner && setTimeout(() => setBanner(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;

  function handlePress() {
    setBanner(null);
    banner.onPress?.();
  }

  return createPortal(
    <View role="status" style={styles.banner}>
      <Pressable
        role="button"
        testID={banner.testID}
        onPress={handlePress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <View style={styles.badge}>
          <Ionicons
            aria-hidden
            name={banner.icon}
            size={size.icon}
            color={color.attention}
          />
        </View>
        <View style={styles.words}>
          <Text numberOfLines={2} style={styles.title}>
            {banner.title}
          </Text>
          <Text numberOfLines={1} style={styles.detail}>
            {banner.detail}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Dismiss banner"
        onPress={() => setBanner(null)}
        style={styles.dismiss}
      >
        <Ionicons
          aria-hidden
          name="close"
          size={size.icon}
          color={color.muted}
        />
      </Pressable>
    </View>,
    document.body,
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "fixed",
    // Above react-native-web's modals.
    zIndex: 10000,
    top: 68,
    left: space.sm,
    right: space.sm,
    maxWidth: size.content,
    marginHorizontal: "auto",
    flexDirection: "row",
    borderRadius: radius.card,
    backgroundColor: color.card,
    boxShadow: theme.shadow.floating,
    animationKeyframes: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: `${theme.motion.quick}ms`,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  pressed: { opacity: theme.opacity.pressed },
  badge: {
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: color.ink,
  },
  words: { flex: 1 },
  title: { ...type.label, color: color.ink },
  detail: { ...type.caption, color: color.muted },
  dismiss: {
    width: size.button,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default Banner;

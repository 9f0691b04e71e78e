import { StyleSheet, Text } from "react-native";
import theme from "../../styles/theme";

const DEFAULT_COLORS = { headline: "action", body: "body", caption: "muted" };

/** `variant` and `color` are names from the theme. */
function AppText({
  variant = "body",
  color = DEFAULT_COLORS[variant] ?? "ink",
  align,
  grow,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={theme.largestFontScale}
      style={[
        styles.text,
        theme.type[variant],
        { color: theme.color[color], textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: "100%",
    fontVariant: ["tabular-nums"],
  },
  grow: { flex: 1 },
});

export default AppText;

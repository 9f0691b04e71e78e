import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";

// `gap` is a name from the theme's spaces, or "none".

export function Column({ gap = "md", align, grow, style, ...props }) {
  return (
    <View
      style={[
        { gap: theme.space[gap], alignItems: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  spread,
  wrap,
  style,
  ...props
}) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});

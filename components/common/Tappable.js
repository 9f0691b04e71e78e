import { Pressable, StyleSheet } from "react-native";
import theme from "../../styles/theme";

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
function Tappable({ label, role = "button", overhang, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        overhang && styles.overhang,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: theme.size.target,
    minWidth: theme.size.target,
    justifyContent: "center",
  },
  // Lets a line of text keep the rhythm of its neighbors without losing its full target.
  overhang: { marginVertical: -theme.space.sm },
  pressed: { opacity: theme.opacity.pressed },
});

export default Tappable;

import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import { Column } from "./Stack";

/** `flush` lets a picture run to the card's edges. */
function Card({ flush, gap = flush ? "none" : "md", style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.card,
    boxShadow: theme.shadow.card,
  },
  padded: { padding: theme.space.lg },
  flush: { overflow: "hidden" },
});

export default Card;

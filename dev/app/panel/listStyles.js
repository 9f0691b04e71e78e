import { StyleSheet } from "react-native";
import theme from "../../../styles/theme";

const { color, space, radius, size, type, shadow } = theme;

export default StyleSheet.create({
  card: {
    gap: size.line,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: color.divider,
    boxShadow: shadow.card,
  },
  row: { padding: space.md, backgroundColor: color.card },
  highlighted: { backgroundColor: color.actionWash },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
  },
  title: { ...type.label, flexShrink: 1, color: color.ink },
  caption: { ...type.caption, color: color.body },
  problem: {
    ...type.caption,
    color: color.danger,
    backgroundColor: color.dangerWash,
  },
});

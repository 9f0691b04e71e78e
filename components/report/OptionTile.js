import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";

/** A two-line option that shares a row's width with its siblings, and fills when selected. */
function OptionTile({ title, titleVariant, caption, isSelected, ...props }) {
  const color = isSelected ? "card" : "action";
  return (
    <Tappable style={[styles.tile, isSelected && styles.selected]} {...props}>
      <AppText variant={titleVariant} color={color} align="center">
        {title}
      </AppText>
      <AppText variant="caption" color={color} align="center">
        {caption}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    paddingVertical: theme.space.xs + theme.space.hair,
    borderRadius: theme.radius.tile,
    borderWidth: theme.size.line,
    borderColor: theme.color.action,
  },
  selected: { backgroundColor: theme.color.action },
});

export default OptionTile;

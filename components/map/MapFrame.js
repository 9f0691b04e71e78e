import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";

/** A map's outer box: a named group of controls, or one picture when still. */
function MapFrame({ interactive, label, style, ...viewProps }) {
  return (
    <View
      role={interactive ? "group" : "img"}
      accessible={!interactive}
      aria-label={label}
      style={[styles.frame, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: theme.color.actionWash },
});

export default MapFrame;

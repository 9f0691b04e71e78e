import { Children } from "react";
import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";

/** Lays out `children` in `columnCount` equal columns. */
function Grid({ columnCount, children, ...props }) {
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid} {...props}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -theme.space.xs },
  cell: { padding: theme.space.xs },
});

export default Grid;

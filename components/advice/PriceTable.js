import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import FactList from "../common/FactList";

/** The price item's amounts. Shows nothing without rows. */
function PriceTable({ rows }) {
  if (rows.length === 0) return null;
  return (
    <View testID="price-table" style={styles.table}>
      <FactList facts={rows} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    padding: theme.space.md,
    borderRadius: theme.radius.field,
    backgroundColor: theme.color.page,
  },
});

export default PriceTable;

import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import Card from "./Card";

export const Divider = () => <View style={styles.divider} />;

/** Rows with lines between them: in a card, or `bare` inside something else. */
function RowGroup({ bare, children }) {
  const rows = Children.toArray(children).map((row, at) => (
    <Fragment key={row.key}>
      {at > 0 && <Divider />}
      {row}
    </Fragment>
  ));
  if (rows.length === 0) return null;
  return bare ? (
    <View>{rows}</View>
  ) : (
    <Card gap="none" style={styles.card}>
      {rows}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { height: theme.size.line, backgroundColor: theme.color.divider },
});

export default RowGroup;

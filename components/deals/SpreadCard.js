import { StyleSheet, View } from "react-native";
import { formatDollars, spread } from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FactList from "../common/FactList";
import SegmentBar from "../common/SegmentBar";
import { Column, Row } from "../common/Stack";

export const SPREAD_MEANING =
  "Spread is the after-repair value (ARV) less the price and repairs, before a buyer’s other costs.";

/** Price, repairs and spread adding up to the after-repair value. */
function SpreadCard({ askingPrice, arv, repairs, source, header, children }) {
  const left = spread({ arv, askingPrice, repairs });
  const parts = [
    { label: "Asking price", amount: askingPrice, color: "ink" },
    { label: "Repairs", amount: repairs, color: "attention" },
    { label: "Spread", amount: left, color: left < 0 ? "danger" : "action" },
  ];
  return (
    <Card>
      {header}
      <SegmentBar
        label="Asking price, repairs and spread as shares of the after-repair value"
        segments={parts}
        style={styles.bar}
      />
      <Column gap="sm">
        {parts.map(({ label, amount, color }) => (
          <Row key={label}>
            <View
              style={[styles.swatch, { backgroundColor: theme.color[color] }]}
            />
            <AppText grow>{label}</AppText>
            <AppText
              variant={label === "Spread" ? "label" : "body"}
              color={label === "Spread" ? color : "ink"}
            >
              {formatDollars(amount)}
            </AppText>
          </Row>
        ))}
        <FactList
          facts={[
            {
              label: "After-repair value",
              value: formatDollars(arv),
              total: true,
            },
          ]}
        />
      </Column>
      <AppText variant="caption">{`${source} ${SPREAD_MEANING}`}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: theme.space.md },
  swatch: {
    width: theme.space.md,
    height: theme.space.md,
    borderRadius: theme.radius.pill,
  },
});

export default SpreadCard;

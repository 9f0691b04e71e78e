import { StyleSheet, View } from "react-native";
import { ADJUSTMENTS, formatDay, formatDollars } from "@gablemark/domain";
import theme from "../../styles/theme";
import { displayArea, displayMiles, joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import { Column, Row } from "../common/Stack";

export const getSaleName = ({ address, zip }) =>
  address ?? (zip ? `A sale in ${zip}` : "A nearby sale");

/** Lines break only between the parts. */
const joinUnbroken = (...parts) =>
  joinWithDots(...parts.map((part) => part && part.replaceAll(" ", "\u00a0")));

const formatFacts = ({ sqft, beds, baths, yearBuilt, lotSqft }) =>
  joinUnbroken(
    displayArea(sqft),
    beds && `${beds} bd`,
    baths && `${baths} ba`,
    yearBuilt && String(yearBuilt),
    lotSqft && `${displayArea(lotSqft)} lot`,
  );

function formatAdjustments(adjustments) {
  const parts = Object.entries(ADJUSTMENTS).map(([name, { label }]) => {
    const amount = adjustments[name];
    return (
      amount !== 0 &&
      `${label} ${amount > 0 ? "+" : ""}${formatDollars(amount)}`
    );
  });
  return joinUnbroken(...parts) || "No adjustments";
}

/** An AdjustedSale: what it sold for, and how that becomes a price for this property. */
function SaleRow({ sale, isStruck, control }) {
  const struckStyle = isStruck && styles.struck;
  return (
    <Column gap="hair" style={styles.row}>
      <Row align="flex-start">
        <AppText variant="label" grow style={struckStyle}>
          {getSaleName(sale)}
        </AppText>
        <AppText variant="label" style={[styles.fixed, struckStyle]}>
          {formatDollars(sale.adjustedPrice)}
        </AppText>
        {control && <View style={styles.controlSpace} />}
      </Row>
      <AppText variant="caption" color="body">
        {joinUnbroken(
          `Sold ${formatDollars(sale.price)}`,
          formatDay(sale.soldOn),
          displayMiles(sale.miles),
        )}
      </AppText>
      <AppText variant="caption">{formatFacts(sale)}</AppText>
      <AppText variant="caption" color="action">
        {formatAdjustments(sale.adjustments)}
      </AppText>
      <AppText variant="tag" color={sale.weight ? "body" : "muted"}>
        {joinWithDots(
          sale.weight ? `Counts for ${sale.weight}%` : "Not counted",
          sale.source === "reviewer" && "Entered by a reviewer",
        )}
      </AppText>
      {control && <View style={styles.control}>{control}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: theme.space.md },
  // Out of the flow, so that the lines under the name get the full width.
  control: { position: "absolute", top: 0, right: 0 },
  controlSpace: { width: theme.size.target - theme.space.sm },
  struck: { textDecorationLine: "line-through", color: theme.color.muted },
  fixed: { flexShrink: 0 },
});

export default SaleRow;

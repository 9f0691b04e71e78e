import { StyleSheet } from "react-native";
import {
  formatDay,
  formatDollars,
  groupDigits,
  OCCUPANCIES,
  PROPERTY_TYPES,
} from "@gablemark/domain";

import theme from "../../styles/theme";
import { displayPlace } from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FactList from "../common/FactList";
import { Divider } from "../common/RowGroup";
import Section from "../common/Section";
import { Column } from "../common/Stack";
import PinnedMap from "../map/PinnedMap";

export const pinAccuracy = (pinPlaced) =>
  pinPlaced
    ? "The pin was placed by hand."
    : "The pin is approximate: it marks the center of the ZIP code.";

const formatArea = (sqft) => `${groupDigits(sqft)} sq ft`;

/** Skips what isn't known, so it serves a half-filled form too. */
export function propertyFacts(deal) {
  const isLand = deal.propertyType === "land";
  const buildFact = (label, value, format = String) =>
    value !== null && { label, value: format(value) };
  return [
    buildFact("Type", deal.propertyType, (type) => PROPERTY_TYPES[type].label),
    !isLand && buildFact("Beds", deal.beds),
    !isLand && buildFact("Baths", deal.baths),
    buildFact(isLand ? "Lot size" : "Size", deal.sqft, formatArea),
    buildFact("Lot size", deal.lotSqft, formatArea),
    buildFact("Year built", deal.yearBuilt),
    buildFact(
      "Occupancy",
      deal.occupancy,
      (occupancy) => OCCUPANCIES[occupancy].label,
    ),
  ];
}

export const moneyFact = (label, amount) =>
  amount !== null && { label, value: formatDollars(amount) };

export const termsFacts = (deal) => [
  deal.closingDate && {
    label: "Closing date",
    value: formatDay(deal.closingDate),
  },
  moneyFact("Monthly rent", deal.monthlyRent),
];

/** The facts, notes and position that every role sees. */
function PropertySections({ deal }) {
  return (
    <>
      <Section title="Property">
        <Card>
          <FactList facts={[...propertyFacts(deal), ...termsFacts(deal)]} />
          {Boolean(deal.notes) && (
            <>
              <Divider />
              <Column gap="hair">
                <AppText variant="caption">Wholesaler’s notes</AppText>
                <AppText color="ink">{deal.notes}</AppText>
              </Column>
            </>
          )}
        </Card>
      </Section>
      <Section title="Location">
        <Card flush>
          <PinnedMap place={deal} />
          <Column gap="hair" style={styles.address}>
            <AppText
              color="ink"
              selectable
            >{`${deal.address}, ${displayPlace(deal)}`}</AppText>
            <AppText variant="caption">{pinAccuracy(deal.pinPlaced)}</AppText>
          </Column>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  address: { padding: theme.space.lg },
});

export default PropertySections;

import { StyleSheet } from "react-native";

import theme from "../../styles/theme";
import { displayPlace } from "../../utils/deals";
import { buildPropertyFacts, buildTermsFacts } from "../../utils/facts";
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

/** The facts, notes and position that every role sees. */
function PropertySections({ deal }) {
  return (
    <>
      <Section title="Property">
        <Card>
          <FactList
            facts={[...buildPropertyFacts(deal), ...buildTermsFacts(deal)]}
          />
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

import { useNavigation } from "@react-navigation/native";
import { formatDollars, groupDigits } from "@gablemark/domain";
import { displayMiles, joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import StatusChip from "../deals/StatusChip";

/** Deals of ours that bear on this one: the same address, and assessed neighbors. */
function OtherDeals({ evidence: { duplicates, nearby } }) {
  const navigation = useNavigation();
  const row = ({ id, address, status }, subtitle, detail) => (
    <ListRow
      key={id}
      title={address}
      subtitle={subtitle}
      trailing={<StatusChip status={status} />}
      onPress={() => navigation.push("DealRecord", { dealId: id })}
    >
      {detail && (
        <AppText variant="caption" color="ink">
          {detail}
        </AppText>
      )}
    </ListRow>
  );

  return (
    <>
      {duplicates.length > 0 && (
        <Section title="Same address">
          <RowGroup>
            {duplicates.map((deal) =>
              row(
                deal,
                joinWithDots(
                  formatDollars(deal.askingPrice),
                  deal.sameWholesaler
                    ? "Same wholesaler"
                    : "Another wholesaler",
                ),
              ),
            )}
          </RowGroup>
        </Section>
      )}
      <Section title="Nearby deals we’ve assessed">
        <RowGroup>
          {nearby.map((deal) =>
            row(
              deal,
              joinWithDots(
                displayMiles(deal.miles),
                `${groupDigits(deal.sqft)} sq ft`,
              ),
              `ARV ${formatDollars(deal.assessedArv)}, repairs ${formatDollars(deal.totalRepairs)}`,
            ),
          )}
          {nearby.length === 0 && (
            <ListRow title="None within three miles." titleColor="body" />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

export default OtherDeals;

import { useNavigation } from "@react-navigation/native";
import {
  describeAssessment,
  displayArea,
  displayMiles,
  joinWithDots,
} from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import StatusChip from "../deals/StatusChip";

/** The assessed deals nearest to this one. */
function OtherDeals({ evidence: { nearby } }) {
  const navigation = useNavigation();
  return (
    <Section title="Nearby deals we’ve assessed">
      <RowGroup>
        {nearby.map((deal) => (
          <ListRow
            key={deal.id}
            title={deal.address}
            subtitle={joinWithDots(
              displayMiles(deal.miles),
              displayArea(deal.sqft),
            )}
            trailing={<StatusChip status={deal.status} />}
            onPress={() => navigation.push("DealRecord", { dealId: deal.id })}
          >
            <AppText variant="caption" color="ink">
              {describeAssessment(deal)}
            </AppText>
          </ListRow>
        ))}
        {nearby.length === 0 && (
          <ListRow title="None within three miles." titleColor="body" />
        )}
      </RowGroup>
    </Section>
  );
}

export default OtherDeals;

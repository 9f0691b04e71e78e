import ContactRow from "../../components/account/ContactRow";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import ListScreen from "../../components/layout/ListScreen";
import RecordRow from "../../components/review/RecordRow";
import { useWholesalerDeals } from "../../hooks/useDealSearch";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";

function WholesalerDealsScreen({ route }) {
  const { wholesalerId } = route.params;
  const now = useNow();
  const wholesaler = usePerson(wholesalerId);
  const deals = useWholesalerDeals(wholesalerId);

  return (
    <ListScreen
      title="Wholesaler"
      lead={Boolean(wholesaler)}
      queryResult={deals}
      sections={[{ title: "Their deals", rows: deals.data ?? [] }]}
      renderRow={(deal) => <RecordRow deal={deal} now={now} />}
      empty={
        <EmptyState
          icon="home-outline"
          title="No deals yet"
          text="Deals appear here once this wholesaler submits them."
        />
      }
    >
      {wholesaler && (
        <Card>
          <ContactRow person={wholesaler} />
        </Card>
      )}
    </ListScreen>
  );
}

export default WholesalerDealsScreen;

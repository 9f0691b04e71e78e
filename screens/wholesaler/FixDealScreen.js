import { getRejectedRound } from "@gablemark/domain";
import SyncedDealForm from "../../components/dealForm/SyncedDealForm";
import LoadedScreen from "../../components/layout/LoadedScreen";
import useDealHistory from "../../hooks/useDealHistory";

function FixDealScreen({ navigation, route }) {
  const { dealId, field, reason } = route.params;
  const history = useDealHistory(dealId);
  const lastRejection = history.data?.events.find(({ advice }) => advice);
  return (
    <LoadedScreen
      queryResult={{ ...history, data: lastRejection ?? null }}
      title="Edit deal"
    >
      {({ round }) => (
        <SyncedDealForm
          key={round}
          dealId={dealId}
          rejected={getRejectedRound(history.data.events, round)}
          openAt={{ field, reason }}
          onSubmitted={() => navigation.popTo("DealDetail", { dealId })}
        />
      )}
    </LoadedScreen>
  );
}

export default FixDealScreen;

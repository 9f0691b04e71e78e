import SyncedDealForm from "../../components/dealForm/SyncedDealForm";
import LoadedScreen from "../../components/layout/LoadedScreen";
import { useDraftLoading } from "../../hooks/useDraft";

function NewDealScreen({ navigation, route }) {
  const { dealId } = route.params;
  return (
    <LoadedScreen queryResult={useDraftLoading(dealId)} title="New deal">
      {() => (
        <SyncedDealForm
          dealId={dealId}
          onSubmitted={() => navigation.replace("DealDetail", { dealId })}
        />
      )}
    </LoadedScreen>
  );
}

export default NewDealScreen;

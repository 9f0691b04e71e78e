import DealForm from "../../components/dealForm/DealForm";
import LoadedScreen from "../../components/layout/LoadedScreen";
import { useDraftLoading } from "../../hooks/useDraft";

function NewDealScreen({ navigation, route }) {
  const { dealId } = route.params;
  return (
    <LoadedScreen queryResult={useDraftLoading(dealId)} title="New deal">
      {() => (
        <DealForm
          dealId={dealId}
          onSent={() => navigation.replace("DealDetail", { dealId })}
        />
      )}
    </LoadedScreen>
  );
}

export default NewDealScreen;

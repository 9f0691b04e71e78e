import { useState } from "react";
import { asTyped, formatDollars } from "@gablemark/domain";
import PillButton from "../../components/common/PillButton";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import CompLists from "../../components/valuation/CompLists";
import CompsMap from "../../components/valuation/CompsMap";
import ValuationLead from "../../components/valuation/ValuationLead";
import ValuationPinNotice from "../../components/valuation/ValuationPinNotice";
import useReviewCase from "../../hooks/useReviewCase";
import useReviewDraft from "../../hooks/useReviewDraft";
import { useCompSelection, useValuation } from "../../hooks/useValuation";
import { displaySize, joinWithDots } from "../../utils/deals";

function Comps({ reviewCase, navigation }) {
  const { deal, submission, isOpen } = reviewCase;
  const { content } = submission;
  const reviewDraft = useReviewDraft(reviewCase);
  const { selection, updateSelection } = useCompSelection(reviewCase);
  const { valuation, queryResult } = useValuation(reviewCase);
  // A preset replaces the whole choice, so the lists mount again and regroup.
  const [listKey, setListKey] = useState(0);
  const header = {
    title: `Comps for ${content.address}`,
    subtitle: joinWithDots(
      displaySize(content),
      content.yearBuilt && `built ${content.yearBuilt}`,
    ),
  };

  function handleChooseSales(saleIds) {
    updateSelection({ saleIds });
    setListKey(listKey + 1);
  }

  function handleUseValue() {
    reviewDraft.saveValues({ figures: { arv: asTyped(valuation.value) } });
    navigation.popTo("ReviewDeal", { dealId: deal.id });
  }

  const footer = valuation && (
    <Footer caption={!isOpen && "This round is no longer open."}>
      <PillButton
        grow
        label={`Use ${formatDollars(valuation.value)} as the ARV`}
        disabled={!isOpen}
        onPress={handleUseValue}
      />
    </Footer>
  );

  return (
    <LoadedScreen queryResult={queryResult} {...header}>
      {(roundEstimate) => (
        <Screen lead footer={footer} {...header}>
          <ValuationLead
            roundEstimate={roundEstimate}
            selection={selection}
            valuation={valuation}
            claim={content.arvEstimate}
            onChooseSales={handleChooseSales}
          />
          {!content.pinPlaced && (
            <ValuationPinNotice
              content={content}
              pin={selection.pin}
              onChange={(pin) => updateSelection({ pin, saleIds: null })}
            />
          )}
          {roundEstimate.candidates.length > 0 && (
            <CompsMap
              subject={roundEstimate.subject}
              comps={valuation?.comps ?? []}
            />
          )}
          <CompLists
            key={JSON.stringify([listKey, selection.pin])}
            roundEstimate={roundEstimate}
            selection={selection}
            valuation={valuation}
            onChange={updateSelection}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}

function CompsScreen({ navigation, route }) {
  const { dealId, round } = route.params;
  return (
    <LoadedScreen queryResult={useReviewCase(dealId, round)} title="Comps">
      {(reviewCase) => (
        <Comps reviewCase={reviewCase} navigation={navigation} />
      )}
    </LoadedScreen>
  );
}

export default CompsScreen;

import { isAfterClosing } from "@gablemark/domain";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import LoadedScreen from "../../components/layout/LoadedScreen";
import AccessEditor from "../../components/showings/AccessEditor";
import AgendaScreen from "../../components/showings/AgendaScreen";
import OpenTimes from "../../components/showings/OpenTimes";
import PlaceCard from "../../components/showings/PlaceCard";
import { useDeal } from "../../hooks/useDeal";
import useNow from "../../hooks/useNow";
import { useReview } from "../../hooks/useReview";
import { combineQueryResults } from "../../utils/queryResults";

const ARRANGEMENTS = {
  vacant: {
    title: "Vacant: flexible times",
    detail: "Buyers book any free half hour in the times you open.",
  },
  occupied: {
    title: "Occupied: fixed slots",
    detail: "Buyers book only these, 48 hours ahead or more.",
  },
};

function explainUnbookable(deal, now) {
  if (deal.status !== "live")
    return "This deal isn’t live, so nobody can book it.";
  if (isAfterClosing(deal, now))
    return "The closing date has passed. Nobody can book until the wholesaler extends it.";
  return null;
}

function DealCalendar({ deal, review, onAddTimes }) {
  const unbookableReason = explainUnbookable(deal, useNow());
  return (
    <AgendaScreen
      dealId={deal.id}
      title="Showing Calendar"
      subtitle={deal.address}
    >
      <PlaceCard coverKey={deal.photoKeys[0]} {...ARRANGEMENTS[deal.occupancy]}>
        {unbookableReason ? (
          <Notice tone="caution" text={unbookableReason} />
        ) : (
          <PillButton label="Add times" icon="add" onPress={onAddTimes} />
        )}
      </PlaceCard>
      <AccessEditor review={review} />
      {!unbookableReason && <OpenTimes deal={deal} />}
    </AgendaScreen>
  );
}

function DealCalendarScreen({ navigation, route }) {
  const { dealId } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    review: useReview(dealId),
  });
  return (
    <LoadedScreen queryResult={queryResult} title="Showing Calendar">
      {({ deal, review }) => (
        <DealCalendar
          deal={deal}
          review={review}
          onAddTimes={() => navigation.navigate("AddTimes", { dealId })}
        />
      )}
    </LoadedScreen>
  );
}

export default DealCalendarScreen;

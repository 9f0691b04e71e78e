import { useState } from "react";
import { accessSchema } from "@gablemark/domain";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
import TextField from "../../components/fields/TextField";
import LoadedScreen from "../../components/layout/LoadedScreen";
import FormSheet from "../../components/modals/FormSheet";
import AgendaScreen from "../../components/showings/AgendaScreen";
import OpenTimes from "../../components/showings/OpenTimes";
import PlaceCard from "../../components/showings/PlaceCard";
import { useAvailability } from "../../hooks/useAvailability";
import { useDeal } from "../../hooks/useDeal";
import { useReview } from "../../hooks/useReview";
import { useSaveAccessInstructions } from "../../hooks/useShowings";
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

function AccessInstructions({
  review: { id: dealId, accessInstructions: instructions },
}) {
  const save = useSaveAccessInstructions();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="key-outline"
          iconColor={instructions ? "action" : "caution"}
          title="Access instructions"
          subtitle={
            instructions || "None yet. Booked buyers need them to get in."
          }
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && (
        <FormSheet
          title="Access instructions"
          schema={accessSchema}
          values={{ instructions }}
          submitLabel="Save"
          task={save}
          onSubmit={(access) => save.run({ dealId, ...access })}
          onClose={() => setEditing(false)}
        >
          <TextField
            name="instructions"
            label="How to get in"
            hint="A buyer can read these only while they hold a booking. They never go out by email."
            multiline
            tall
            autoFocus
          />
        </FormSheet>
      )}
    </>
  );
}

function DealCalendarScreen({ navigation, route }) {
  const { dealId } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    review: useReview(dealId),
    ...useAvailability(dealId),
  });

  return (
    <LoadedScreen queryResult={queryResult} title="Showing Calendar">
      {({ deal, review, windows, taken }) => (
        <AgendaScreen
          dealId={dealId}
          title="Showing Calendar"
          subtitle={deal.address}
        >
          <PlaceCard
            coverKey={deal.photoKeys[0]}
            {...ARRANGEMENTS[deal.occupancy]}
          >
            {deal.status === "live" ? (
              <PillButton
                label="Add times"
                icon="add"
                onPress={() => navigation.navigate("AddTimes", { dealId })}
              />
            ) : (
              <Notice
                tone="caution"
                text="This deal isn’t live, so nobody can book it."
              />
            )}
          </PlaceCard>
          <AccessInstructions review={review} />
          {deal.status === "live" && (
            <OpenTimes
              windows={windows}
              taken={taken}
              timeZone={deal.timeZone}
            />
          )}
        </AgendaScreen>
      )}
    </LoadedScreen>
  );
}

export default DealCalendarScreen;

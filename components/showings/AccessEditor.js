import { useState } from "react";
import { accessSchema } from "@gablemark/domain";
import {
  useAccessReads,
  useSaveAccessInstructions,
} from "../../hooks/useAccessInstructions";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { formatPagedCount } from "../../utils/deals";
import { displayZonedMoment } from "../../utils/times";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import TextButton from "../common/TextButton";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";
import Sheet from "../modals/Sheet";
import { ShowingChip } from "./ShowingRow";

const hasCurrentInstructions = (showing, review) =>
  showing.accessReadAt >= review.accessChangedAt;

function InstructionsSheet({ review, onClose }) {
  const saving = useSaveAccessInstructions();
  const { id: dealId, accessInstructions } = review;
  const [openedInstructions] = useState(accessInstructions);
  const wasWarned = saving.error?.reason === "access_changed";
  const previousInstructions = wasWarned
    ? accessInstructions
    : openedInstructions;
  return (
    <FormSheet
      title="Access instructions"
      schema={accessSchema}
      values={{ instructions: openedInstructions }}
      submitLabel="Save"
      task={saving}
      onSubmit={(values) =>
        saving.run({ dealId, previousInstructions, ...values })
      }
      onClose={onClose}
    >
      {accessInstructions !== openedInstructions && !saving.busy && (
        <Notice
          tone="caution"
          title="Saved since you opened this"
          text={accessInstructions || "No instructions"}
        />
      )}
      <TextField
        name="instructions"
        label="How to get in"
        hint="A buyer can read these from 24 hours before their showing. We tell booked buyers of a change, but never send the text."
        multiline
        tall
        autoFocus
      />
    </FormSheet>
  );
}

function ReadRow({ showing, review, now }) {
  return (
    <ListRow
      strong
      title={usePerson(showing.buyerId)?.name}
      subtitle={`Read ${displayZonedMoment(showing.accessReadAt, showing.timeZone)}`}
      badge={<ShowingChip showing={showing} now={now} />}
    >
      {!hasCurrentInstructions(showing, review) && (
        <AppText variant="caption">
          The instructions have changed since.
        </AppText>
      )}
    </ListRow>
  );
}

function ReadsSheet({ reads, review, onClose }) {
  const now = useNow();
  return (
    <Sheet title="Who has read the instructions" onClose={onClose}>
      <RowGroup bare>
        {reads.data?.map((showing) => (
          <ReadRow
            key={showing.id}
            showing={showing}
            review={review}
            now={now}
          />
        ))}
      </RowGroup>
      {reads.hasMore && (
        <TextButton label="Show more" onPress={reads.loadMore} />
      )}
    </Sheet>
  );
}

/** A deal's access instructions, and the buyers who have read them. */
function AccessEditor({ review }) {
  const reads = useAccessReads(review.id);
  const [sheetName, setSheetName] = useState(null);
  const showings = reads.data ?? [];
  const buyerCount = new Set(showings.map(({ buyerId }) => buyerId)).size;
  const isExposed = showings.some(
    (showing) =>
      showing.status === "cancelled" && hasCurrentInstructions(showing, review),
  );
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="key-outline"
          iconColor={review.accessInstructions ? "action" : "caution"}
          title="Access instructions"
          subtitle={
            review.accessInstructions ||
            "None yet. Booked buyers need them to get in."
          }
          onPress={() => setSheetName("instructions")}
        />
        {buyerCount > 0 && (
          <ListRow
            icon="eye-outline"
            iconColor={isExposed ? "caution" : "action"}
            title={`Read by ${formatPagedCount({ count: buyerCount, hasMore: reads.hasMore }, "buyer")}`}
            subtitle={
              isExposed && "A buyer whose showing was canceled knows them."
            }
            onPress={() => setSheetName("reads")}
          />
        )}
      </RowGroup>
      {sheetName === "instructions" && (
        <InstructionsSheet review={review} onClose={closeSheet} />
      )}
      {sheetName === "reads" && (
        <ReadsSheet reads={reads} review={review} onClose={closeSheet} />
      )}
    </>
  );
}

export default AccessEditor;

import { useState } from "react";
import { reviewNoteSchema } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { useAddReviewNote, useReviewNotes } from "../../hooks/useReview";
import { joinWithDots } from "../../utils/deals";
import { displayMoment } from "../../utils/times";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";

const PRIVATE = "Only reviewers see these.";

function Note({ note }) {
  const author = usePerson(note.reviewerId);
  return (
    <ListRow
      title={note.text}
      subtitle={joinWithDots(
        author?.name,
        `Round ${note.round}`,
        displayMoment(note.at, useNow()),
      )}
    />
  );
}

function InternalNotes({ dealId }) {
  const notes = useReviewNotes(dealId).data ?? [];
  const add = useAddReviewNote();
  const [writing, setWriting] = useState(false);
  return (
    <Section title="Internal notes">
      <RowGroup>
        {notes.map((note) => (
          <Note key={note.id} note={note} />
        ))}
        <ListRow
          icon="add-circle-outline"
          title="Add a note"
          subtitle={PRIVATE}
          onPress={() => setWriting(true)}
        />
      </RowGroup>
      {writing && (
        <FormSheet
          title="Internal note"
          schema={reviewNoteSchema}
          values={{ text: "" }}
          submitLabel="Save note"
          task={add}
          onSubmit={(note) => add.run({ dealId, ...note })}
          onClose={() => setWriting(false)}
        >
          <TextField
            name="text"
            label="Note"
            hint={PRIVATE}
            multiline
            tall
            autoFocus
          />
        </FormSheet>
      )}
    </Section>
  );
}

export default InternalNotes;

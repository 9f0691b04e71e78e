import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatCount, reviewNoteSchema } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { useAddReviewNote, useReviewNotes } from "../../hooks/useReview";
import theme from "../../styles/theme";
import { joinWithDots } from "../../utils/deals";
import { displayMoment } from "../../utils/times";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";

const MAX_COLLAPSED_NOTES = 2;

export function NoteRow({ note }) {
  const author = usePerson(note.reviewerId);
  const now = useNow();
  return (
    <ListRow
      icon="lock-closed-outline"
      iconColor="muted"
      title={note.text}
      subtitle={joinWithDots(
        author?.name,
        `Round ${note.round}`,
        displayMoment(note.at, now),
      )}
    />
  );
}

function NoteSheet({ dealId, onClose }) {
  const addNote = useAddReviewNote();
  return (
    <FormSheet
      title="Internal note"
      schema={reviewNoteSchema}
      values={{ text: "" }}
      submitLabel="Save note"
      task={addNote}
      onSubmit={(note) => addNote.run({ dealId, ...note })}
      onClose={onClose}
    >
      <TextField
        name="text"
        label="Note"
        hint="Only reviewers see these."
        multiline
        tall
        autoFocus
      />
    </FormSheet>
  );
}

/** A card of the latest internal notes. `children` are further rows, and `action` sits beside Add a note. */
function InternalNotes({ dealId, action, children }) {
  const notes = useReviewNotes(dealId).data ?? [];
  const [isWriting, setIsWriting] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded ? notes : notes.slice(-MAX_COLLAPSED_NOTES);
  const hiddenCount = notes.length - visibleNotes.length;

  return (
    <>
      <RowGroup>
        {hiddenCount > 0 && (
          <ListRow
            icon="ellipsis-horizontal"
            iconColor="muted"
            title={`Show ${formatCount(hiddenCount, "earlier note")}`}
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {visibleNotes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {children}
        <Row gap="lg" spread wrap style={styles.actions}>
          <TextButton
            label="Add a note"
            icon="add-circle-outline"
            onPress={() => setIsWriting(true)}
          />
          {action}
        </Row>
      </RowGroup>
      {isWriting && (
        <NoteSheet dealId={dealId} onClose={() => setIsWriting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: theme.space.sm },
});

export default InternalNotes;

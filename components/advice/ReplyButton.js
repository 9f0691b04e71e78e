import { useState } from "react";
import { replySchema } from "@gablemark/domain";
import TextButton from "../common/TextButton";
import TextField from "../fields/TextField";
import ToggleField from "../fields/ToggleField";
import FormSheet from "../modals/FormSheet";

/** Writes, changes or removes the reply `to` one item. It goes out with the resubmission. */
function ReplyButton({ to, about, working: { values, edit } }) {
  const [open, setOpen] = useState(false);
  const { [to]: reply, ...others } = values.replies;
  const label = reply ? "Edit reply" : "Reply";

  function handleRemove() {
    edit({ replies: others });
    setOpen(false);
  }

  return (
    <>
      <TextButton
        label={label}
        spokenLabel={`${label} to ${about}`}
        icon="chatbubble-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <FormSheet
          title="Reply to the reviewer"
          schema={replySchema}
          values={reply ?? { text: "", disagrees: false }}
          submitLabel="Save reply"
          onSubmit={(written) =>
            edit({ replies: { ...others, [to]: written } })
          }
          onClose={() => setOpen(false)}
        >
          <TextField
            name="text"
            label="Your reply"
            hint="The reviewer reads it when you resubmit."
            multiline
            tall
            autoFocus
          />
          <ToggleField name="disagrees" label="I disagree with this advice" />
          {reply && (
            <TextButton
              label="Remove reply"
              color="danger"
              onPress={handleRemove}
            />
          )}
        </FormSheet>
      )}
    </>
  );
}

export default ReplyButton;

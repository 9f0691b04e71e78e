import { dealFormSchema } from "@gablemark/domain";
import useSendDeal from "../../hooks/useSendDeal";
import useToday from "../../hooks/useToday";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import SendButton from "../modals/SendButton";
import Sheet from "../modals/Sheet";
import FixesSummary from "./FixesSummary";

function ResubmitSheet({ working, rejected, onEdit, onClose }) {
  const send = useSendDeal(working.draft.id, rejected.rejection);
  const { data, error } = dealFormSchema(working.values, useToday()).safeParse(
    working.values,
  );
  const validationError = error?.issues[0];

  function handleFix() {
    onClose();
    onEdit(validationError.path[0]);
  }

  return (
    <Sheet title="Ready to resubmit?" onClose={onClose}>
      <FixesSummary fixes={working} />
      <Notice tone="danger" text={validationError?.message} />
      {validationError ? (
        <PillButton label="Fix it in the form" onPress={handleFix} />
      ) : (
        <SendButton
          task={send}
          label="Send to the reviewers"
          onPress={() => send.run(data)}
        />
      )}
    </Sheet>
  );
}

export default ResubmitSheet;

import { formatDollars } from "@gablemark/domain";
import { useOwnDuplicate } from "../../hooks/useOwnDeals";
import Notice from "../common/Notice";

const NEXT_STEPS = {
  submitted: "It’s waiting for review, and a second copy won’t speed that up.",
  rejected: "It has a reviewer’s advice. Resubmit that one from My Deals.",
  live: "It’s live. You can change its price from My Deals.",
  under_contract: "It’s under contract.",
};

/** Warns that the wholesaler already has an open deal at the address in `content`. */
function OwnDuplicateNotice({ content }) {
  const duplicate = useOwnDuplicate(content);
  if (!duplicate) return null;
  return (
    <Notice
      tone="caution"
      title="You’ve already sent this address"
      text={`${duplicate.address}, at ${formatDollars(duplicate.askingPrice)}. ${NEXT_STEPS[duplicate.status]}`}
    />
  );
}

export default OwnDuplicateNotice;

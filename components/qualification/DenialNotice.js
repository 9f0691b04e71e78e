import { displayAgo } from "../../utils/times";
import Notice from "../common/Notice";

/** `denial` is `{ explanation, decidedAt }`, or null for none. */
function DenialNotice({ denial, now }) {
  if (!denial) return null;
  return (
    <Notice
      tone="caution"
      title={`Denied ${displayAgo(denial.decidedAt, now)}`}
      text={denial.explanation}
    />
  );
}

export default DenialNotice;

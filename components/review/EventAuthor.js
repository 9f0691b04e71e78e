import { useSession } from "../../context/SessionContext";
import usePerson from "../../hooks/usePerson";
import AppText from "../common/AppText";

/** Names the reviewer behind a decision or correction, to reviewers only. */
function EventAuthor({ event }) {
  const isReviewer = useSession().profile.role === "reviewer";
  const author = usePerson(isReviewer && event.reviewerId);
  if (!author) return null;
  return <AppText variant="caption">{`By ${author.name}`}</AppText>;
}

export default EventAuthor;

import { useSession } from "../../context/SessionContext";
import usePerson from "../../hooks/usePerson";
import PinnedNotice from "../layout/PinnedNotice";

function newsOf({ deal, round }, decider, isMine) {
  if (deal.status === "withdrawn")
    return {
      title: "The wholesaler withdrew this deal",
      text: "There’s nothing left to decide.",
    };
  if (deal.status === "submitted") {
    return {
      title: `Round ${deal.round} has arrived`,
      text: `Round ${round} was decided while you had it open. Read the new round before you decide. Your draft is kept.`,
    };
  }
  const outcome = deal.status === "rejected" ? "rejected" : "accepted";
  return isMine
    ? { title: `You ${outcome} this deal` }
    : {
        title: `${decider?.name ?? "A colleague"} ${outcome} this deal`,
        text: "Your draft is kept.",
      };
}

/** Says at once when the round on screen can't be decided, or when `colleague` has it open. */
function CaseBanner({ reviewCase, colleague }) {
  const { uid } = useSession();
  const { deal, isOpen } = reviewCase;
  const person = usePerson(isOpen ? colleague : deal.reviewerId);
  if (!isOpen)
    return (
      <PinnedNotice
        tone="caution"
        {...newsOf(reviewCase, person, deal.reviewerId === uid)}
      />
    );
  return (
    colleague && (
      <PinnedNotice
        tone="info"
        icon="eye-outline"
        title={`${person?.name ?? "A colleague"} is reviewing this deal`}
      />
    )
  );
}

export default CaseBanner;

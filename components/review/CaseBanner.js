import { isKept } from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import PinnedNotice from "../layout/PinnedNotice";

function describeEndedRound({ deal, round }, deciderName, isOwnDecision) {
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
  if (isOwnDecision) return { title: `You ${outcome} this deal` };
  return {
    title: `${deciderName} ${outcome} this deal`,
    text: "Your draft is kept on the deal’s record.",
  };
}

/** Says at once when the round on screen can't be decided, or when `colleague` holds it. */
function CaseBanner({ reviewCase, colleague }) {
  const { uid } = useSession();
  const now = useNow();
  const { deal, review, isOpen } = reviewCase;
  const person = usePerson(isOpen ? colleague : deal.reviewerId);
  const name = person?.name ?? "A colleague";
  if (!isOpen)
    return (
      <PinnedNotice
        tone="caution"
        {...describeEndedRound(reviewCase, name, deal.reviewerId === uid)}
      />
    );
  if (!colleague) return null;
  const activity = isKept(review, now) ? "keeping" : "reviewing";
  return (
    <PinnedNotice
      tone="info"
      icon="eye-outline"
      title={`${name} is ${activity} this deal`}
    />
  );
}

export default CaseBanner;

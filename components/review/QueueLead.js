import { counted } from "@gablemark/domain";
import useCounts from "../../hooks/useCounts";
import useReviewNext from "../../hooks/useReviewNext";
import useLive from "../../hooks/useLive";
import useReviewStats from "../../hooks/useReviewStats";
import { latestMoveSource, queueSource } from "../../services/ReviewService";
import { displayWait } from "../../utils/times";
import Card from "../common/Card";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import SendButton from "../modals/SendButton";

function headline(counts) {
  if (!counts) return "Deals waiting";
  return counts.all === 0
    ? "All caught up"
    : `${counted(counts.all, "deal")} waiting`;
}

function QueueLead({ now, onOpen }) {
  const moves = useLive(latestMoveSource()).data;
  const counts = useCounts(
    Object.fromEntries(
      ["all", "overdue", "resubmitted"].map((filter) => [
        filter,
        queueSource(filter, { now }),
      ]),
    ),
    moves && String(moves[0]?.movedAt),
  );
  const stats = useReviewStats().data?.stats;
  const next = useReviewNext(onOpen);

  return (
    <Card>
      <Intro title={headline(counts)} />
      <Figures
        figures={[
          {
            label: "Overdue",
            value: counts?.overdue ?? "–",
            color: counts?.overdue > 0 ? "danger" : "ink",
          },
          { label: "Resubmitted", value: counts?.resubmitted ?? "–" },
          {
            label: "Median answer",
            value: stats ? displayWait(stats.medianWait) : "–",
          },
        ]}
      />
      {counts?.all !== 0 && (
        <SendButton task={next} label="Review next" onPress={next.run} />
      )}
    </Card>
  );
}

export default QueueLead;

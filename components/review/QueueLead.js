import { formatCount } from "@gablemark/domain";
import { useQueueCounts } from "../../hooks/useQueue";
import useReviewNext from "../../hooks/useReviewNext";
import useReviewStats from "../../hooks/useReviewStats";
import { displayWait } from "../../utils/times";
import Card from "../common/Card";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import SendButton from "../modals/SendButton";

function headline(counts) {
  if (!counts) return "Deals waiting";
  return counts.all === 0
    ? "All caught up"
    : `${formatCount(counts.all, "deal")} waiting`;
}

function QueueLead({ now, onOpen }) {
  const counts = useQueueCounts(now);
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

import { formatCount } from "@gablemark/domain";
import { useQueueCounts, useUnansweredCount } from "../../hooks/useQueue";
import useReviewNext from "../../hooks/useReviewNext";
import useReviewStats from "../../hooks/useReviewStats";
import { displayWait } from "../../utils/times";
import Card from "../common/Card";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import TextButton from "../common/TextButton";
import SendButton from "../modals/SendButton";

const MAX_COUNTED_QUESTIONS = 5;

const describeQuestions = (count) =>
  count < MAX_COUNTED_QUESTIONS
    ? formatCount(count, "unanswered question")
    : `${count} or more unanswered questions`;

function describeQueue(counts) {
  if (!counts) return "Deals waiting";
  return counts.all === 0
    ? "All caught up"
    : `${formatCount(counts.all, "deal")} waiting`;
}

function QueueLead({ now, onOpen, onShowQuestions }) {
  const questionCount = useUnansweredCount(MAX_COUNTED_QUESTIONS);
  const counts = useQueueCounts(now);
  const stats = useReviewStats().data?.stats;
  const next = useReviewNext(onOpen);

  return (
    <Card>
      <Intro title={describeQueue(counts)} />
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
      {questionCount > 0 && (
        <TextButton
          label={describeQuestions(questionCount)}
          icon="chatbubble-ellipses"
          onPress={onShowQuestions}
        />
      )}
      {counts?.all !== 0 && (
        <SendButton task={next} label="Review next" onPress={next.run} />
      )}
    </Card>
  );
}

export default QueueLead;

import { useQueueHead } from "../../hooks/useQueue";
import useReviewPolicy from "../../hooks/useReviewPolicy";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import QueueRow from "./QueueRow";

const ROW_COUNT = 3;

/** The head of the queue. */
function UpNextSection({ now, onOpen }) {
  const reviews = useQueueHead(ROW_COUNT).data ?? [];
  const reviewPolicy = useReviewPolicy().data;
  if (reviews.length === 0) return null;
  return (
    <Section title="Up next">
      <RowGroup>
        {reviews.map((review) => (
          <QueueRow
            key={review.id}
            review={review}
            reviewPolicy={reviewPolicy}
            now={now}
            onPress={() => onOpen(review.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default UpNextSection;

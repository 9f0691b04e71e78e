import useLive from "../../hooks/useLive";
import useStandard from "../../hooks/useStandard";
import { queueSource } from "../../services/ReviewService";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import QueueRow from "./QueueRow";

const ROW_COUNT = 3;

/** The head of the queue. */
function UpNextSection({ now, onOpen }) {
  const reviews =
    useLive({ ...queueSource("all"), limit: ROW_COUNT }).data ?? [];
  const standard = useStandard().data;
  if (reviews.length === 0) return null;
  return (
    <Section title="Up next">
      <RowGroup>
        {reviews.map((review) => (
          <QueueRow
            key={review.id}
            review={review}
            standard={standard}
            now={now}
            onPress={() => onOpen(review.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default UpNextSection;

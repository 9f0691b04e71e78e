import { useState } from "react";
import { isOverdue, MINUTE } from "@gablemark/domain";
import EmptyState from "../../components/common/EmptyState";
import PillGroup from "../../components/common/PillGroup";
import ListScreen from "../../components/layout/ListScreen";
import QueueLead from "../../components/review/QueueLead";
import QueueRow from "../../components/review/QueueRow";
import useNow from "../../hooks/useNow";
import { useQueue } from "../../hooks/useQueue";
import useReviewPolicy from "../../hooks/useReviewPolicy";
import { optionsOf } from "../../utils/deals";

const FILTERS = {
  all: {
    label: "All",
    empty: {
      title: "The queue is empty",
      text: "New submissions appear here the moment they’re sent.",
    },
  },
  overdue: {
    label: "Overdue",
    empty: {
      title: "Nothing is overdue",
      text: "Every waiting deal is inside its 24 hours.",
    },
  },
  resubmitted: {
    label: "Resubmitted",
    empty: {
      title: "No resubmissions waiting",
      text: "Deals that come back after advice appear here.",
    },
  },
  mine: {
    label: "Mine",
    empty: {
      title: "Nothing of yours is waiting",
      text: "A deal you opened last and haven’t decided appears here.",
    },
  },
};

function QueueScreen({ navigation }) {
  const now = useNow();
  const reviewPolicy = useReviewPolicy().data;
  const [filter, setFilter] = useState("all");
  // The overdue deals are the head of the whole queue, so the clock can move the line without a new query.
  const queue = useQueue(filter === "overdue" ? "all" : filter);
  const rows = (queue.data ?? []).filter(
    ({ submittedAt }) => filter !== "overdue" || isOverdue(submittedAt, now),
  );
  const handleOpen = (dealId) => navigation.navigate("ReviewDeal", { dealId });

  return (
    <ListScreen
      home
      title="Review Queue"
      queryResult={{
        ...queue,
        hasMore: queue.hasMore && rows.length === queue.data.length,
      }}
      sections={[{ title: "Oldest first", rows }]}
      renderRow={(review) => (
        <QueueRow
          review={review}
          standard={reviewPolicy}
          now={now}
          onPress={() => handleOpen(review.id)}
        />
      )}
      empty={<EmptyState icon="checkmark-done" {...FILTERS[filter].empty} />}
    >
      <QueueLead now={now - (now % MINUTE)} onOpen={handleOpen} />
      <PillGroup
        label="Show"
        scrolls
        options={optionsOf(FILTERS)}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}

export default QueueScreen;

import { useState } from "react";
import { CLOSING_SOON_DAYS, isOverdue, MINUTE } from "@gablemark/domain";
import EmptyState from "../../components/common/EmptyState";
import PillGroup from "../../components/common/PillGroup";
import ListScreen from "../../components/layout/ListScreen";
import QuestionRow from "../../components/review/QuestionRow";
import QueueLead from "../../components/review/QueueLead";
import QueueRow from "../../components/review/QueueRow";
import SearchButton from "../../components/review/SearchButton";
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
  closingSoon: {
    label: "Closing soon",
    empty: {
      title: "Nothing closes soon",
      text: `Waiting deals whose contract closes within ${CLOSING_SOON_DAYS} days appear here.`,
    },
  },
  unanswered: {
    label: "Questions",
    empty: {
      title: "Every question is answered",
      text: "A deal appears here while its last message is the wholesaler’s.",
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
      text: "A deal that you keep, or opened last, appears here.",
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

  function renderRow(review) {
    if (filter === "unanswered")
      return (
        <QuestionRow
          review={review}
          now={now}
          onPress={() =>
            navigation.navigate("Conversation", { dealId: review.id })
          }
        />
      );
    return (
      <QueueRow
        review={review}
        reviewPolicy={reviewPolicy}
        now={now}
        onPress={() => handleOpen(review.id)}
      />
    );
  }

  return (
    <ListScreen
      home
      title="Review Queue"
      queryResult={{
        ...queue,
        hasMore: queue.hasMore && rows.length === queue.data.length,
      }}
      sections={[{ title: "Oldest first", rows }]}
      renderRow={renderRow}
      empty={<EmptyState icon="checkmark-done" {...FILTERS[filter].empty} />}
    >
      <QueueLead
        now={now - (now % MINUTE)}
        onOpen={handleOpen}
        onShowQuestions={() => setFilter("unanswered")}
      />
      <SearchButton />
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

import { formatCount } from "@gablemark/domain";
import { displayShare } from "../../utils/deals";
import { displayWait } from "../../utils/times";
import Figures from "../common/Figures";
import Intro from "../common/Intro";

function describeNextTries(nextTries) {
  if (!nextTries?.count)
    return {
      title: "Does our advice work?",
      text: "This shows once a rejected deal has come back and been decided.",
    };
  const { count, accepted } = nextTries;
  return {
    title: `${displayShare(accepted, count)} accepted next try`,
    text: `${accepted} of ${formatCount(count, "deal")} resubmitted after our advice, over the last 30 days.`,
  };
}

/** The team's last 30 days, led by whether advice works. `stats` is null or undefined without any. */
function StatsFigures({ stats }) {
  return (
    <>
      <Intro {...describeNextTries(stats?.nextTries)} />
      <Figures
        figures={[
          { label: "Decisions", value: stats?.decided ?? "–" },
          {
            label: "Median answer",
            value: stats ? displayWait(stats.medianWait) : "–",
          },
          {
            label: "Within 24 hours",
            value: stats ? displayShare(stats.inTime, stats.decided) : "–",
          },
        ]}
      />
    </>
  );
}

export default StatsFigures;

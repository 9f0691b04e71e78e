import { displayShare } from "../../utils/deals";
import { displayWait } from "../../utils/times";
import Figures from "../common/Figures";

function StatsFigures({ stats }) {
  return (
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
  );
}

export default StatsFigures;

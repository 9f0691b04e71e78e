import { formatDollars, SYSTEMS } from "@gablemark/domain";
import BarList from "../common/BarList";

/** `items` are sorted, dearest first. */
function CostChart({ items }) {
  return (
    <BarList
      bars={items.map(({ system, cost, bigTicket }) => ({
        label: SYSTEMS[system].label,
        value: formatDollars(cost),
        share: cost / items[0].cost,
        color: bigTicket ? "danger" : "action",
      }))}
    />
  );
}

export default CostChart;

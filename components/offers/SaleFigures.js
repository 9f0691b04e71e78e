import { calculateFee, formatDollars } from "@gablemark/domain";
import Figures from "../common/Figures";

/** The wholesaler's price and fee, while a chosen offer stands or has closed. */
function SaleFigures({ deal: { salePrice, fellThrough }, contractPrice }) {
  if (salePrice === null || fellThrough) return null;
  const fee = calculateFee(salePrice, contractPrice);
  const figures = [{ label: "Sale price", value: formatDollars(salePrice) }];
  if (fee !== null) {
    figures.push({
      label: "Your fee",
      value: formatDollars(fee),
      color: fee > 0 ? "action" : "danger",
    });
  }
  return <Figures figures={figures} />;
}

export default SaleFigures;

import { useSession } from "../../context/SessionContext";
import SpreadCard from "./SpreadCard";

/** On the assessed figures once a report exists, and the wholesaler's until then. */
function DealSpread({ deal, header, children }) {
  const isOwner = useSession().uid === deal.wholesalerId;
  const estimateSource = isOwner
    ? "On your estimates."
    : "On the wholesaler’s estimates.";
  return (
    <SpreadCard
      header={header}
      askingPrice={deal.askingPrice}
      arv={deal.assessedArv ?? deal.arvEstimate}
      repairs={deal.totalRepairs ?? deal.repairEstimate}
      source={
        deal.reportVersion > 0 ? "On our assessed figures." : estimateSource
      }
    >
      {children}
    </SpreadCard>
  );
}

export default DealSpread;

import { isAssessed } from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import { usePublishedValuation } from "../../hooks/useValuation";
import FrozenCompsButton from "../valuation/FrozenCompsButton";
import SpreadCard from "./SpreadCard";

function PublishedComps({ deal }) {
  const { data: valuation } = usePublishedValuation(deal.id);
  return <FrozenCompsButton valuation={valuation} arv={deal.assessedArv} />;
}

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
      source={isAssessed(deal) ? "On our assessed figures." : estimateSource}
    >
      {isAssessed(deal) && <PublishedComps deal={deal} />}
      {children}
    </SpreadCard>
  );
}

export default DealSpread;

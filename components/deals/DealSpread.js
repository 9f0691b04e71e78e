import SpreadCard from "./SpreadCard";

/** On the assessed figures once a report exists, and the wholesaler's until then. */
function DealSpread({ deal, children }) {
  return (
    <SpreadCard
      askingPrice={deal.askingPrice}
      arv={deal.assessedArv ?? deal.arvEstimate}
      repairs={deal.totalRepairs ?? deal.repairEstimate}
      source={
        deal.reportVersion > 0
          ? "On our assessed figures."
          : "On the wholesaler’s estimates."
      }
    >
      {children}
    </SpreadCard>
  );
}

export default DealSpread;

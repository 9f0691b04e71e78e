import {
  formatDollars,
  FUNDS_TYPES,
  listApplicationDocuments,
} from "@gablemark/domain";
import FactList from "../common/FactList";
import RowGroup from "../common/RowGroup";
import DocumentRow from "../media/DocumentRow";

/** "Cash, up to $250,000" */
export const describeFunds = ({ fundsType, maxPurchase }) =>
  `${FUNDS_TYPES[fundsType].label}, up to ${formatDollars(maxPurchase)}`;

function ApplicationFacts({ application }) {
  const { fundsType, maxPurchase, markets } = application;
  return (
    <>
      <FactList
        facts={[
          { label: "Proof of funds", value: FUNDS_TYPES[fundsType].label },
          { label: "Can spend up to", value: formatDollars(maxPurchase) },
          { label: "Markets", value: markets.join("\n") },
        ]}
      />
      <RowGroup bare>
        {listApplicationDocuments(application).map((document) => (
          <DocumentRow key={document.key} document={document} />
        ))}
      </RowGroup>
    </>
  );
}

export default ApplicationFacts;

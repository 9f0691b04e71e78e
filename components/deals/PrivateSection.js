import { formatDollars } from "@gablemark/domain";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FactList from "../common/FactList";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { Column } from "../common/Stack";
import DocumentRow from "../media/DocumentRow";
import { moneyFact } from "./PropertySections";

export function feeFact(askingPrice, contractPrice, label) {
  const fee = askingPrice - contractPrice;
  return (
    askingPrice !== null &&
    contractPrice !== null && {
      label,
      value: formatDollars(fee),
      color: fee > 0 ? "ink" : "danger",
    }
  );
}

function PrivateSection({
  content: { askingPrice, contractPrice, accessNote, documents },
}) {
  if (contractPrice === null && !accessNote && documents.length === 0)
    return null;
  return (
    <Section title="Hidden from buyers">
      {(contractPrice !== null || Boolean(accessNote)) && (
        <Card>
          {contractPrice !== null && (
            <FactList
              facts={[
                moneyFact("Contract price", contractPrice),
                feeFact(askingPrice, contractPrice, "Fee in the asking price"),
              ]}
            />
          )}
          {Boolean(accessNote) && (
            <Column gap="hair">
              <AppText variant="caption">Access note</AppText>
              <AppText color="ink">{accessNote}</AppText>
            </Column>
          )}
        </Card>
      )}
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.key} document={document} />
        ))}
      </RowGroup>
    </Section>
  );
}

export default PrivateSection;

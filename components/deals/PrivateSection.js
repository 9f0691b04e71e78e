import { useMessagesWithFiles } from "../../hooks/useConversation";
import { buildFeeFact, buildMoneyFact } from "../../utils/facts";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FactList from "../common/FactList";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { Column } from "../common/Stack";
import DocumentRow from "../media/DocumentRow";
import PhotoRow, { unlabeled } from "../media/PhotoRow";

function MessageFiles({ messages }) {
  return (
    <Card gap="sm">
      <AppText variant="caption">
        Sent in messages, apart from the submission
      </AppText>
      <PhotoRow
        photos={unlabeled(messages.flatMap(({ photoKeys }) => photoKeys))}
      />
      <RowGroup bare>
        {messages.flatMap(({ number, documents }) =>
          documents.map((document) => (
            <DocumentRow
              key={`${number}/${document.key}`}
              document={document}
            />
          )),
        )}
      </RowGroup>
    </Card>
  );
}

/** With a `dealId`, it also shows the files of that deal's conversation. */
function PrivateSection({
  content: { askingPrice, contractPrice, accessNote, documents },
  dealId,
}) {
  const messages = useMessagesWithFiles(dealId);
  const hasFacts = contractPrice !== null || Boolean(accessNote);
  if (!hasFacts && documents.length === 0 && messages.length === 0) return null;
  return (
    <Section title="Hidden from buyers">
      {hasFacts && (
        <Card>
          {contractPrice !== null && (
            <FactList
              facts={[
                buildMoneyFact("Contract price", contractPrice),
                buildFeeFact("Fee in the asking price", {
                  askingPrice,
                  contractPrice,
                }),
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
      {messages.length > 0 && <MessageFiles messages={messages} />}
    </Section>
  );
}

export default PrivateSection;

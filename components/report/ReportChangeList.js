import AppText from "../common/AppText";
import { Column, Row } from "../common/Stack";

/** `changes` come from listReportChanges. */
function ReportChangeList({ changes, renderControl }) {
  return (
    <Column gap="sm">
      {changes.map((change) => (
        <Row key={change.label}>
          <Column gap="none" grow>
            <AppText variant="label">{change.label}</AppText>
            <AppText>{change.text}</AppText>
          </Column>
          {renderControl?.(change)}
        </Row>
      ))}
    </Column>
  );
}

export default ReportChangeList;

import { StyleSheet } from "react-native";
import { bigTicketCauses, formatList } from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import RowGroup from "../common/RowGroup";
import { Column } from "../common/Stack";
import PhotoRow, { unlabeled } from "../media/PhotoRow";
import SystemSummary from "./SystemSummary";

/** A report's items with their notes and photos. */
function SystemList({ items }) {
  return (
    <RowGroup>
      {items.map((item) => (
        <Column key={item.system} gap="sm" style={styles.system}>
          <SystemSummary item={item} />
          {Boolean(item.notes) && <AppText>{item.notes}</AppText>}
          <PhotoRow photos={unlabeled(item.photoKeys)} />
          {item.bigTicket && (
            <AppText variant="caption">{`Flagged because it ${formatList(bigTicketCauses(item))}.`}</AppText>
          )}
        </Column>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  system: { paddingVertical: theme.space.md },
});

export default SystemList;

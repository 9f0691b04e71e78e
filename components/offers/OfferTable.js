import { StyleSheet } from "react-native";
import { formatDay, formatDollars, FUNDS_TYPES } from "@gablemark/domain";
import usePerson from "../../hooks/usePerson";
import { useBuyerQualification } from "../../hooks/useQualification";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import RowGroup from "../common/RowGroup";
import { Column, Row } from "../common/Stack";

const COLUMN_LABELS = ["Offer", "Funds", "Closes by"];

function Cell({ value, detail, color }) {
  return (
    <Column gap="none" grow>
      <AppText variant="label" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" numberOfLines={2}>
        {detail}
      </AppText>
    </Column>
  );
}

function OfferTableRow({ offer: { buyerId, amount, closingDate } }) {
  const buyer = usePerson(buyerId);
  const qualification = useBuyerQualification(buyerId).data;
  const [monthAndDay, year] = formatDay(closingDate).split(", ");
  return (
    <Row align="flex-start" accessible style={styles.row}>
      <Cell value={formatDollars(amount)} detail={buyer?.name} color="action" />
      {qualification ? (
        <Cell
          value={formatDollars(qualification.maxPurchase)}
          detail={FUNDS_TYPES[qualification.fundsType].label}
        />
      ) : (
        <Cell value="–" />
      )}
      <Cell value={monthAndDay} detail={year} />
    </Row>
  );
}

/** Offers side by side, with each buyer's proven funds. For reviewers. */
function OfferTable({ offers }) {
  return (
    <RowGroup bare>
      <Row style={styles.row}>
        {COLUMN_LABELS.map((label) => (
          <AppText key={label} variant="caption" grow>
            {label}
          </AppText>
        ))}
      </Row>
      {offers.map((offer) => (
        <OfferTableRow key={offer.id} offer={offer} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.space.sm } });

export default OfferTable;

import { StyleSheet } from "react-native";
import { formatDay, formatDollars, FUNDS_TYPES } from "@gablemark/domain";
import usePerson from "../../hooks/usePerson";
import { useBuyerQualification } from "../../hooks/useQualification";
import theme from "../../styles/theme";
import { shortDollars } from "../../utils/deals";
import AppText from "../common/AppText";
import RowGroup from "../common/RowGroup";
import { Column, Row } from "../common/Stack";

function Cell({ value, detail, color, style }) {
  return (
    <Column gap="none" style={style}>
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
      <Cell
        value={formatDollars(amount)}
        detail={buyer?.name}
        color="action"
        style={styles.offerColumn}
      />
      <Cell
        value={qualification ? shortDollars(qualification.maxPurchase) : "–"}
        detail={FUNDS_TYPES[qualification?.fundsType]?.label}
        style={styles.fundsColumn}
      />
      <Cell value={monthAndDay} detail={year} style={styles.dateColumn} />
    </Row>
  );
}

/** Offers side by side, with each buyer's proven funds. For reviewers. */
function OfferTable({ offers }) {
  return (
    <RowGroup bare>
      <Row style={styles.row}>
        <AppText variant="caption" style={styles.offerColumn}>
          Offer
        </AppText>
        <AppText variant="caption" style={styles.fundsColumn}>
          Funds
        </AppText>
        <AppText variant="caption" style={styles.dateColumn}>
          Closes by
        </AppText>
      </Row>
      {offers.map((offer) => (
        <OfferTableRow key={offer.id} offer={offer} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: theme.space.sm },
  offerColumn: { flex: 5 },
  fundsColumn: { flex: 4 },
  dateColumn: { flex: 3 },
});

export default OfferTable;

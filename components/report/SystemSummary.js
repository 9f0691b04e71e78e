import { StyleSheet, View } from "react-native";
import {
  bigTicketCauses,
  formatDollars,
  RATINGS,
  SYSTEMS,
} from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import Icon from "../common/Icon";
import { Column, Row } from "../common/Stack";

export const SYSTEM_ICONS = {
  roof: "home-outline",
  foundation: "layers-outline",
  hvac: "thermometer-outline",
  electrical: "flash-outline",
  plumbing: "water-outline",
  water_heater: "flame-outline",
  windows: "grid-outline",
  interior: "color-palette-outline",
  exterior: "leaf-outline",
  other: "construct-outline",
};

function RatingPips({ rating }) {
  const fill =
    bigTicketCauses({ rating }).length > 0 ? styles.poor : styles.sound;
  return (
    <Row
      gap="hair"
      accessible
      role="img"
      aria-label={`Rated ${rating} of 5, ${RATINGS[rating].label}`}
    >
      {Object.keys(RATINGS).map((step) => (
        <View key={step} style={[styles.pip, step <= rating && fill]} />
      ))}
      <AppText variant="caption" style={styles.word}>
        {RATINGS[rating].label}
      </AppText>
    </Row>
  );
}

/** One assessed system: its rating, its cost and its marks. */
function SystemSummary({ item }) {
  const isBig = bigTicketCauses(item).length > 0;
  return (
    <Row gap="md">
      <Icon
        name={SYSTEM_ICONS[item.system]}
        color={isBig ? "danger" : "action"}
      />
      <Column gap="xs" grow>
        <Row gap="xs" wrap>
          <AppText variant="label">{SYSTEMS[item.system].label}</AppText>
          {isBig && <Chip label="Big ticket" tone="danger" />}
          {item.unseen && <Chip label="Not seen" tone="caution" />}
        </Row>
        <RatingPips rating={item.rating} />
      </Column>
      <AppText variant="title">{formatDollars(item.cost)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pip: {
    flexShrink: 1,
    width: theme.space.lg,
    height: theme.size.pip,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.divider,
  },
  poor: { backgroundColor: theme.color.danger },
  sound: { backgroundColor: theme.color.action },
  word: { flexShrink: 0, marginLeft: theme.space.xs },
});

export default SystemSummary;

import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { formatDollars, milesBetween, OCCUPANCIES } from "@gablemark/domain";
import theme from "../../styles/theme";
import {
  displayCity,
  displayMiles,
  displaySize,
  joinWithDots,
} from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import { Column, Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import ClosingChip from "../deals/ClosingChip";
import Photo from "../media/Photo";

/** `origin` is where its distance is measured from, if anywhere. */
function DealCard({ deal, origin, onPress }) {
  return (
    <Tappable testID="deal-card" onPress={onPress}>
      <Card flush>
        <View style={styles.cover}>
          <Photo photoKey={deal.photoKeys[0]} style={StyleSheet.absoluteFill} />
          <View style={styles.closing}>
            <ClosingChip deal={deal} onlyWhenPassed />
          </View>
          <LinearGradient
            colors={[theme.color.clear, theme.color.shade]}
            style={styles.overlay}
          >
            <AppText variant="headline" color="card">
              {formatDollars(deal.askingPrice)}
            </AppText>
            <Chip label={OCCUPANCIES[deal.occupancy].label} tone="plain" />
          </LinearGradient>
        </View>
        <Row gap="md" align="flex-start" style={styles.facts}>
          <Column gap="hair" grow>
            <AppText variant="title" numberOfLines={2}>
              {deal.address}
            </AppText>
            <AppText variant="caption">
              {joinWithDots(
                displayCity(deal),
                origin && displayMiles(milesBetween(origin, deal)),
              )}
            </AppText>
            <AppText variant="caption" color="ink">
              {displaySize(deal)}
            </AppText>
          </Column>
          <Column gap="hair" align="flex-end">
            <AppText
              variant="title"
              color={deal.spread < 0 ? "danger" : "action"}
            >
              {formatDollars(deal.spread)}
            </AppText>
            <AppText variant="caption">Est. spread</AppText>
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2, justifyContent: "flex-end" },
  closing: { position: "absolute", top: theme.space.md, left: theme.space.lg },
  overlay: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xxl,
    paddingBottom: theme.space.sm,
  },
  facts: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
});

export default DealCard;

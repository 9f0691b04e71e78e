import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";

function Chip({ label, tone = "neutral" }) {
  const { fill, text } = theme.tone[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <AppText variant="tag" style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.tile,
  },
});

export default Chip;

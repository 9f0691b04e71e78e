import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";

function EmptyState({ icon, tone = "good", title, text, children }) {
  return (
    <Card style={styles.card}>
      <View style={[styles.badge, { backgroundColor: theme.tone[tone].fill }]}>
        <Icon
          name={icon}
          size="iconLarge"
          style={{ color: theme.tone[tone].text }}
        />
      </View>
      <AppText role="heading" aria-level={2} variant="figure" align="center">
        {title}
      </AppText>
      {Boolean(text) && <AppText align="center">{text}</AppText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: theme.space.xl, paddingVertical: theme.space.xxl },
  badge: {
    width: theme.size.thumb,
    height: theme.size.thumb,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
  },
});

export default EmptyState;

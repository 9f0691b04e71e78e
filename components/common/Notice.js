import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import { Column, Row } from "./Stack";

const ICONS = {
  good: "information-circle-outline",
  info: "information-circle-outline",
  caution: "alert-circle",
  danger: "alert-circle",
};

/** Shows nothing without a `text` or `title`, so it can be handed an error that may not be there. */
function Notice({ tone = "good", icon = ICONS[tone], title, text, children }) {
  const isAlert = tone === "danger";

  useEffect(() => {
    // Only a browser's screen reader announces role="alert" by itself.
    if (isAlert && text) AccessibilityInfo.announceForAccessibility(text);
  }, [isAlert, text]);

  if (!title && !text) return null;
  return (
    <Row
      gap="md"
      align="flex-start"
      role={isAlert ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: theme.tone[tone].fill }]}
    >
      <Icon name={icon} style={{ color: theme.tone[tone].text }} />
      <Column gap="xs" grow>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(text) && <AppText color="ink">{text}</AppText>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: theme.space.md, borderRadius: theme.radius.field },
});

export default Notice;

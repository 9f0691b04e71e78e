import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import { Column, Row } from "./Stack";
import Tappable from "./Tappable";

/** `trailing` is part of the row; `control` is a button or switch of its own beside it. */
function ListRow({
  icon,
  iconColor,
  leading,
  title,
  strong,
  titleColor = "ink",
  maxTitleLines,
  badge,
  subtitle,
  note,
  trailing,
  control,
  onPress,
  children,
  ...props
}) {
  const Body = onPress ? Tappable : View;
  return (
    <Row gap="none">
      <Body
        style={styles.row}
        {...(onPress && { onPress: () => onPress() })}
        {...props}
      >
        {icon && <Icon name={icon} color={iconColor} />}
        {leading}
        <Column gap="hair" grow>
          <Row gap="xs" spread wrap={Boolean(badge)}>
            <AppText
              variant={strong ? "title" : "body"}
              color={titleColor}
              numberOfLines={maxTitleLines}
            >
              {title}
            </AppText>
            {badge}
          </Row>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
          {children}
        </Column>
        {Boolean(note) && (
          <AppText variant="caption" align="right" style={styles.note}>
            {note}
          </AppText>
        )}
        {trailing === undefined && onPress && !control ? (
          <Icon name="chevron-forward" color="muted" size="iconSmall" />
        ) : (
          trailing
        )}
      </Body>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: theme.size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.md,
    paddingVertical: theme.space.md,
  },
  note: { maxWidth: "40%" },
});

export default ListRow;

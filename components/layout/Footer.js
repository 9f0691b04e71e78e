import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import { Column, Row } from "../common/Stack";

/** The fixed ink bar that holds a screen's main actions, with why they failed or are off. */
function Footer({ error, caption, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <Column gap="sm" style={styles.content}>
        <Notice tone="danger" text={error} />
        <Row gap="md">{children}</Row>
        {Boolean(caption) && (
          <AppText variant="caption" color="onInk" align="center">
            {caption}
          </AppText>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: theme.color.ink },
  content: { ...theme.column, padding: theme.space.lg },
});

export default Footer;

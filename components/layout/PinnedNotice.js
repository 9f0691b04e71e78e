import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import Notice from "../common/Notice";

/** A notice that stays just above the footer, wherever the screen is scrolled to. */
function PinnedNotice(notice) {
  if (!notice.title && !notice.text) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ backgroundColor: theme.tone[notice.tone].fill }}
    >
      <View style={styles.content}>
        <Notice {...notice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...theme.column, paddingHorizontal: theme.space.xs },
});

export default PinnedNotice;

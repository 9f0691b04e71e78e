import { StyleSheet, View } from "react-native";
import { useConnectivity } from "../../context/ConnectivityContext";
import theme from "../../styles/theme";
import { Column } from "../common/Stack";

/** The centered column of a screen. With `lead`, the header's ink runs on behind the first card. */
function Page({ lead, style, children }) {
  const touchesHeader = useConnectivity().isOnline && lead;
  return (
    <View>
      {lead && <View style={styles.ink} />}
      <Column
        style={[styles.column, touchesHeader && styles.underHeader, style]}
      >
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // Starts above the top, so that pulling the page down shows more ink.
  ink: {
    position: "absolute",
    top: -theme.size.content,
    width: "100%",
    height: theme.size.content + theme.space.huge,
    backgroundColor: theme.color.ink,
  },
  column: { ...theme.column, padding: theme.space.lg },
  underHeader: { paddingTop: 0 },
});

export default Page;

import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import OptionPill from "../common/OptionPill";

/** An OptionPill that fills a Grid cell. */
function TimePill(props) {
  return <OptionPill style={styles.pill} {...props} />;
}

const styles = StyleSheet.create({
  pill: { minHeight: theme.size.button, paddingHorizontal: theme.space.hair },
});

export default TimePill;

import { ActivityIndicator, StyleSheet } from "react-native";
import BrandMark from "../../components/common/BrandMark";
import { Column } from "../../components/common/Stack";
import theme from "../../styles/theme";

function LaunchScreen() {
  return (
    <Column gap="xl" align="center" grow style={styles.screen}>
      <BrandMark />
      <ActivityIndicator
        aria-label="Opening Gablemark"
        color={theme.color.onInk}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: "center", backgroundColor: theme.color.ink },
});

export default LaunchScreen;

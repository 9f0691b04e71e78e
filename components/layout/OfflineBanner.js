import { StyleSheet } from "react-native";
import { useConnectivity } from "../../context/ConnectivityContext";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { Row } from "../common/Stack";

function OfflineBanner() {
  if (useConnectivity().isOnline) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" color="ink" size="iconSmall" />
      <AppText variant="label">Offline</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    padding: theme.space.xs,
    backgroundColor: theme.color.attention,
  },
});

export default OfflineBanner;

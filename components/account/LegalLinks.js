import { StyleSheet } from "react-native";
import { useAdapters } from "../../context/AdaptersContext";
import theme from "../../styles/theme";
import { mailLink, openLink } from "../../utils/links";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";

function LegalLinks() {
  const { supportEmail, privacyUrl, termsUrl } = useAdapters().links;
  const links = {
    Support: mailLink(supportEmail),
    "Privacy policy": privacyUrl,
    Terms: termsUrl,
  };
  return (
    <Row gap="xl" wrap style={styles.links}>
      {Object.entries(links).map(([label, url]) => (
        <TextButton
          key={label}
          role="link"
          label={label}
          color="link"
          onPress={() => openLink(url)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", paddingVertical: theme.space.sm },
});

export default LegalLinks;

import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import { Column, Row } from "./Stack";

function Section({ title, action, children, ...props }) {
  return (
    <Column gap="sm" style={styles.section} {...props}>
      <Row spread>
        <AppText role="heading" aria-level={2} variant="section" color="muted">
          {title}
        </AppText>
        {action}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: theme.space.xs } });

export default Section;

import { StyleSheet } from "react-native";
import AppText from "./AppText";
import { Column, Row } from "./Stack";

/** Large numbers side by side, each { value, label, color }. They wrap instead of breaking a number. */
function Figures({ figures }) {
  return (
    <Row gap="md" align="flex-start" wrap>
      {figures.map(({ value, label, color }) => (
        <Column
          key={label}
          gap="none"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="figure" color={color}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });

export default Figures;

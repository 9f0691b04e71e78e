import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import FillMeter from "../common/FillMeter";

function StepLine({ step, of }) {
  return (
    <FillMeter
      label={`Step ${step} of ${of}`}
      share={step / of}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: theme.space.xs, borderRadius: 0 },
});

export default StepLine;

import AppText from "./AppText";
import FillMeter from "./FillMeter";
import { Column, Row } from "./Stack";

function StepsDone({ label, done, total }) {
  return (
    <Row gap="md">
      <Column grow>
        <FillMeter label={label} share={done / total} />
      </Column>
      <AppText variant="caption">{`${done} of ${total} done`}</AppText>
    </Row>
  );
}

export default StepsDone;

import AppText from "../common/AppText";
import { Column } from "../common/Stack";

function FieldFrame({ label, optional, hint, error, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {Boolean(label) && (
        <AppText variant="label">
          {label}
          {optional && <AppText variant="caption">{"  Optional"}</AppText>}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}

export default FieldFrame;

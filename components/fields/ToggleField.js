import { useController } from "react-hook-form";
import ListRow from "../common/ListRow";
import Toggle from "../common/Toggle";

function ToggleField({ name, label, hint }) {
  const { field } = useController({ name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      control={
        <Toggle label={label} value={field.value} onChange={field.onChange} />
      }
    />
  );
}

export default ToggleField;

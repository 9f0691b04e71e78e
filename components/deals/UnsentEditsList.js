import { useNavigation } from "@react-navigation/native";
import { useUnsentEdits } from "../../hooks/useUnsentEdits";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

/** One row for each deal whose submission missed edits made on this device. */
function UnsentEditsList() {
  const navigation = useNavigation();
  const unsentEdits = useUnsentEdits();
  if (unsentEdits.length === 0) return null;
  return (
    <RowGroup>
      {unsentEdits.map(({ id, dealId, address }) => (
        <ListRow
          key={id}
          strong
          icon="alert-circle"
          iconColor="caution"
          title="Edits that weren’t sent"
          subtitle={address}
          onPress={() => navigation.navigate("DealDetail", { dealId })}
        />
      ))}
    </RowGroup>
  );
}

export default UnsentEditsList;

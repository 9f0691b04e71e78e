import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";
import { readSystemForm, SOUND_SYSTEM, SYSTEMS } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import OptionPill from "../common/OptionPill";
import Tappable from "../common/Tappable";
import SystemSummary, { SYSTEM_ICONS } from "./SystemSummary";

/** A system as a task: to do, begun or done. */
function SystemRow({ system, insists, onOpen }) {
  const { setValue } = useFormContext();
  const name = `systems.${system}`;
  const values = useDebouncedWatch(({ systems }) => systems[system]);
  const { item, problems } = readSystemForm(system, values);
  const { label } = SYSTEMS[system];
  const row = { testID: `system-${system}`, onPress: onOpen };

  if (item) {
    return (
      <Tappable {...row} style={styles.done}>
        <SystemSummary item={item} />
      </Tappable>
    );
  }
  if (values.notApplicable)
    return (
      <ListRow
        {...row}
        icon="remove-circle-outline"
        iconColor="muted"
        title={label}
        note="Not applicable"
        trailing={null}
      />
    );

  const isUntouched = values.rating === null && values.cost === "";
  const handleSound = () =>
    Object.entries(SOUND_SYSTEM).forEach(([field, value]) =>
      setValue(`${name}.${field}`, value),
    );
  return (
    <ListRow
      {...row}
      icon={SYSTEM_ICONS[system]}
      iconColor="muted"
      title={label}
      control={
        isUntouched && (
          <OptionPill
            role="button"
            label="Sound"
            spokenLabel={`${label} is sound`}
            trailingIcon="checkmark"
            onPress={handleSound}
          />
        )
      }
    >
      <AppText
        variant="caption"
        color={insists || !isUntouched ? "danger" : "muted"}
      >
        {isUntouched ? "Needs a rating and cost" : problems[0].message}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ done: { paddingVertical: theme.space.md } });

export default SystemRow;

import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  isSystemBlank,
  listRepairPresets,
  readSystemForm,
  SYSTEMS,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { Column, Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import PresetTiles, { applyPreset, isPresetOf } from "./PresetTiles";
import SystemSummary, { SYSTEM_ICONS } from "./SystemSummary";

function UnratedSystem({ system, status, isError }) {
  return (
    <Row gap="md">
      <Icon name={SYSTEM_ICONS[system]} color="muted" />
      <Column gap="xs" grow>
        <AppText variant="label">{SYSTEMS[system].label}</AppText>
        <AppText variant="caption" color={isError ? "danger" : "muted"}>
          {status}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="muted" size="iconSmall" />
    </Row>
  );
}

function describeUnrated(values, errors, showErrors) {
  if (values.notApplicable) return { status: "Not applicable" };
  if (isSystemBlank(values))
    return { status: "Needs a rating and cost", isError: showErrors };
  return { status: errors[0].message, isError: true };
}

/** A system's rating and cost, over one-tap presets while it has no figures of the reviewer's own. */
function SystemRow({ system, sqft, showErrors, failedKeys, onOpen }) {
  const form = useFormContext();
  const values = useDebouncedWatch(({ systems }) => systems[system]);
  const [startedBlank] = useState(() => isSystemBlank(values));
  const { item, errors } = readSystemForm(system, values);
  const presets = listRepairPresets(system, sqft);
  // The presets stay after a tap, or the next row's would slide under the finger.
  const showPresets =
    startedBlank &&
    !values.notApplicable &&
    (!item || presets.some((preset) => isPresetOf(values, preset)));

  return (
    <Column gap="sm" style={styles.row}>
      <Tappable testID={`system-${system}`} onPress={onOpen}>
        {item ? (
          <SystemSummary item={item} />
        ) : (
          <UnratedSystem
            system={system}
            {...describeUnrated(values, errors, showErrors)}
          />
        )}
      </Tappable>
      {values.photoKeys.some((key) => failedKeys.includes(key)) && (
        <AppText variant="tag" color="danger">
          A photo failed to upload.
        </AppText>
      )}
      {showPresets && (
        <PresetTiles
          system={system}
          presets={presets}
          isSelected={(preset) => isPresetOf(values, preset)}
          onSelect={(preset) => applyPreset(form, system, preset)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.space.md } });

export default SystemRow;

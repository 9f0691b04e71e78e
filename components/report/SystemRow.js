import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  asTyped,
  formatDollars,
  isSystemBlank,
  listRepairPresets,
  readSystemForm,
  SOUND_PRESET,
  SYSTEMS,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import OptionPill from "../common/OptionPill";
import { Strip } from "../common/PillGroup";
import { Column, Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import SystemSummary, { SYSTEM_ICONS } from "./SystemSummary";

export const getPresetLabel = (preset) =>
  preset === SOUND_PRESET
    ? preset.label
    : `${preset.label} ${formatDollars(preset.cost)}`;

export function applyPreset({ setValue }, system, { rating, cost }) {
  const options = { shouldValidate: true };
  setValue(`systems.${system}.rating`, rating, options);
  setValue(`systems.${system}.cost`, asTyped(cost), options);
}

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
  const { label } = SYSTEMS[system];
  const presets = listRepairPresets(system, sqft);
  const isSelected = ({ rating, cost }) =>
    item?.rating === rating && item?.cost === cost;
  // The presets stay after a tap, or the next row's would slide under the finger.
  const showPresets =
    startedBlank &&
    !values.notApplicable &&
    (!item || presets.some(isSelected));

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
        <Strip role="group" aria-label={`${label} presets`}>
          {presets.map((preset) => (
            <OptionPill
              key={preset.label}
              role="button"
              label={getPresetLabel(preset)}
              spokenLabel={
                preset === SOUND_PRESET
                  ? `${label} is sound`
                  : `${label}: ${getPresetLabel(preset)}`
              }
              selected={isSelected(preset)}
              onPress={() => applyPreset(form, system, preset)}
            />
          ))}
        </Strip>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.space.md } });

export default SystemRow;

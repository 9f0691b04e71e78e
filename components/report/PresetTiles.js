import {
  asTyped,
  formatDollars,
  parseDollars,
  SOUND_PRESET,
  SYSTEMS,
} from "@gablemark/domain";
import { Row } from "../common/Stack";
import OptionTile from "./OptionTile";

/** `values` are one system's in the report form. */
export const isPresetOf = (values, { rating, cost }) =>
  values.rating === rating && parseDollars(values.cost) === cost;

export function applyPreset({ setValue }, system, { rating, cost }) {
  const options = { shouldValidate: true };
  setValue(`systems.${system}.rating`, rating, options);
  setValue(`systems.${system}.cost`, asTyped(cost), options);
}

function PresetTiles({ system, presets, isSelected, onSelect }) {
  const { label } = SYSTEMS[system];
  return (
    <Row gap="xs" align="stretch">
      {presets.map((preset) => (
        <OptionTile
          key={preset.label}
          label={
            preset === SOUND_PRESET
              ? `${label} is sound`
              : `${label}: ${preset.label} ${formatDollars(preset.cost)}`
          }
          title={preset.label}
          titleVariant="tag"
          caption={formatDollars(preset.cost)}
          isSelected={isSelected?.(preset)}
          onPress={() => onSelect(preset)}
        />
      ))}
    </Row>
  );
}

export default PresetTiles;

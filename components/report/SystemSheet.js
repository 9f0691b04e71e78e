import { useFormContext, useWatch } from "react-hook-form";
import { listRepairPresets, SYSTEMS } from "@gablemark/domain";
import PillButton from "../common/PillButton";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import { Row } from "../common/Stack";
import MoneyField from "../fields/MoneyField";
import TextField from "../fields/TextField";
import ToggleField from "../fields/ToggleField";
import Sheet from "../modals/Sheet";
import PresetTiles, { applyPreset, isPresetOf } from "./PresetTiles";
import RatingField from "./RatingField";
import SystemPhotos from "./SystemPhotos";

const SYSTEM_ORDER = Object.keys(SYSTEMS);

function SystemSheet({ system, deal, draft, error, onOpenSystem, onClose }) {
  const nextSystem = SYSTEM_ORDER[SYSTEM_ORDER.indexOf(system) + 1];
  const form = useFormContext();
  const name = `systems.${system}`;
  const applies = !useWatch({ name: `${name}.notApplicable` });
  const presets = listRepairPresets(system, deal.sqft);

  /** A preset's rating replaces none, or another preset's, but not one that the reviewer chose. */
  function handlePreset(preset) {
    const values = form.getValues(name);
    const { rating } = values;
    const isOwnRating =
      rating !== null && !presets.some((each) => isPresetOf(values, each));
    applyPreset(form, system, isOwnRating ? { ...preset, rating } : preset);
  }

  return (
    <Sheet
      title={SYSTEMS[system].label}
      scrollKey={system}
      footer={
        <Row>
          <PillButton
            label="Done"
            kind={nextSystem ? "outline" : "solid"}
            grow
            onPress={onClose}
          />
          {nextSystem && (
            <PillButton
              label={`Next: ${SYSTEMS[nextSystem].label}`}
              grow
              onPress={() => onOpenSystem(nextSystem)}
            />
          )}
        </Row>
      }
      onClose={onClose}
    >
      <Notice tone="caution" text={error} />
      {applies && (
        <>
          <RatingField name={`${name}.rating`} label="Condition" />
          <MoneyField name={`${name}.cost`} label="Repair cost" />
          <PresetTiles
            system={system}
            presets={presets}
            onSelect={handlePreset}
          />
          <TextField name={`${name}.notes`} label="Notes" optional multiline />
          <SystemPhotos
            name={`${name}.photoKeys`}
            submitted={deal.photos}
            draft={draft}
          />
        </>
      )}
      <RowGroup bare>
        {applies && (
          <ToggleField
            name={`${name}.unseen`}
            label="Not seen"
            hint="Buyers are told this cost is an allowance."
          />
        )}
        <ToggleField
          name={`${name}.notApplicable`}
          label="Not applicable"
          hint="This property doesn’t have it."
        />
      </RowGroup>
    </Sheet>
  );
}

export default SystemSheet;

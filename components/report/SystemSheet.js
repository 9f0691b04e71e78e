import { useFormContext, useWatch } from "react-hook-form";
import {
  asTyped,
  formatDollars,
  repairPresets,
  SYSTEMS,
} from "@gablemark/domain";
import OptionPill from "../common/OptionPill";
import PillButton from "../common/PillButton";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import { Row } from "../common/Stack";
import MoneyField from "../fields/MoneyField";
import TextField from "../fields/TextField";
import ToggleField from "../fields/ToggleField";
import Sheet from "../modals/Sheet";
import RatingField from "./RatingField";
import SystemPhotos from "./SystemPhotos";

const SYSTEM_ORDER = Object.keys(SYSTEMS);

function SystemSheet({ system, deal, draft, missing, onOpenSystem, onClose }) {
  const nextSystem = SYSTEM_ORDER[SYSTEM_ORDER.indexOf(system) + 1];
  const { setValue } = useFormContext();
  const name = `systems.${system}`;
  const applies = !useWatch({ name: `${name}.notApplicable` });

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
      <Notice tone="caution" text={missing} />
      {applies && (
        <>
          <RatingField name={`${name}.rating`} label="Condition" />
          <MoneyField name={`${name}.cost`} label="Repair cost" />
          <Row wrap>
            {[
              { label: "None", cost: 0 },
              ...repairPresets(system, deal.sqft),
            ].map(({ label, cost }) => (
              <OptionPill
                key={label}
                role="button"
                label={`${label} ${formatDollars(cost)}`}
                onPress={() =>
                  setValue(`${name}.cost`, asTyped(cost), {
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </Row>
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

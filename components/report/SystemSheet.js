import { useFormContext, useWatch } from "react-hook-form";
import {
  asTyped,
  formatDollars,
  RATINGS,
  repairPresets,
  SYSTEMS,
} from "@gablemark/domain";
import OptionPill from "../common/OptionPill";
import PillButton from "../common/PillButton";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import { Row } from "../common/Stack";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import TextField from "../fields/TextField";
import ToggleField from "../fields/ToggleField";
import Sheet from "../modals/Sheet";
import SystemPhotos from "./SystemPhotos";

const RATING_OPTIONS = Object.entries(RATINGS).map(([rating, { label }]) => ({
  value: Number(rating),
  label: `${rating} ${label}`,
}));

function SystemSheet({ system, deal, draft, missing, onClose }) {
  const { setValue } = useFormContext();
  const name = `systems.${system}`;
  const applies = !useWatch({ name: `${name}.notApplicable` });

  return (
    <Sheet
      title={SYSTEMS[system].label}
      footer={<PillButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Notice tone="caution" text={missing} />
      {applies && (
        <>
          <ChoiceField
            name={`${name}.rating`}
            label="Condition"
            options={RATING_OPTIONS}
          />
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

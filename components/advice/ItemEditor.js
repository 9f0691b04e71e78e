import { memo, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import {
  asTyped,
  FACTS,
  formatTarget,
  itemWeight,
  REASONS,
  resolveItem,
  SHOTS,
} from "@gablemark/domain";
import { optionsOf } from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import OptionPill from "../common/OptionPill";
import { toggled } from "../common/PillGroup";
import { Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import TextButton from "../common/TextButton";
import ChoiceField from "../fields/ChoiceField";
import DayField from "../fields/DayField";
import FieldFrame from "../fields/FieldFrame";
import MoneyField from "../fields/MoneyField";
import TextField from "../fields/TextField";
import PhotoChooser from "../media/PhotoChooser";
import { WeightChip } from "./AdviceItemCard";

const ICONS = {
  askingPrice: "pricetag",
  arvEstimate: "trending-up",
  repairEstimate: "hammer",
  photos: "camera",
  documents: "document-text",
  closingDate: "calendar",
  accessNote: "key",
};

/** Memoized, so that typing the item's text doesn't re-render up to 30 thumbnails. */
const RetakeChooser = memo(function RetakeChooser({ name, photos }) {
  const { setValue, clearErrors } = useFormContext();
  const photoKeys = useWatch({ name: `${name}.photoKeys` }) ?? [];

  function handleChange(chosenKeys) {
    setValue(`${name}.photoKeys`, chosenKeys);
    clearErrors(name);
  }

  return (
    <FieldFrame label="Photos to retake">
      <PhotoChooser photos={photos} value={photoKeys} onChange={handleChange} />
    </FieldFrame>
  );
});

function PhotoPointers({ name, item, photos, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      <FieldFrame label="Shots to add">
        <Row wrap>
          {(showsAll ? Object.keys(SHOTS) : item.shots).map((shot) => (
            <OptionPill
              key={shot}
              role="checkbox"
              label={SHOTS[shot].label}
              selected={item.shots.includes(shot)}
              onPress={() => onChange("shots", toggled(item.shots, shot))}
            />
          ))}
          {!showsAll && (
            <OptionPill
              role="button"
              label="Add a shot"
              trailingIcon="add"
              onPress={() => setShowsAll(true)}
            />
          )}
        </Row>
      </FieldFrame>
      <RetakeChooser name={name} photos={photos} />
    </>
  );
}

/** One item of the advice form. Its text and target follow the figures until they are edited. */
function ItemEditor({ name, context }) {
  const { setValue, clearErrors } = useFormContext();
  const draft = useWatch({ name });
  if (!draft) return null;

  const reason = REASONS[draft.reason];
  const { item, problem } = resolveItem(draft, context);
  const fromFigures = reason.target?.(context) ?? null;
  const errorOn = (field) =>
    problem?.field === field ? problem.message : undefined;
  const target = {
    name: `${name}.target`,
    label: reason.targetLabel,
    error: errorOn("target"),
  };

  function handleChange(field, value) {
    setValue(`${name}.${field}`, value);
    clearErrors(name);
  }

  return (
    <Card testID={`item-${draft.reason}`}>
      <Row>
        <Icon name={ICONS[item.field] ?? "home"} />
        <AppText role="heading" aria-level={3} variant="title" grow>
          {reason.label}
        </AppText>
        <Tappable
          label={`${itemWeight(item)}. Change to ${itemWeight({ mustFix: !item.mustFix })}`}
          overhang
          onPress={() => handleChange("mustFix", !item.mustFix)}
        >
          <Row gap="xs">
            <WeightChip item={item} />
            <Icon name="swap-horizontal" color="muted" size="iconSmall" />
          </Row>
        </Tappable>
      </Row>
      {item.field in FACTS && (
        <ChoiceField
          name={`${name}.field`}
          label="Which fact?"
          options={optionsOf(FACTS)}
        />
      )}
      <TextField
        name={`${name}.text`}
        label={`Advice on ${reason.label.toLowerCase()}`}
        hideLabel
        multiline
        shownValue={item.text}
        error={errorOn("text")}
      />
      {draft.text !== null && (
        <TextButton
          label="Go back to the drafted text"
          icon="refresh"
          onPress={() => handleChange("text", null)}
        />
      )}
      {reason.targetKind === "dollars" && (
        <MoneyField
          {...target}
          shownValue={asTyped(fromFigures)}
          placeholder={asTyped(fromFigures) || "No target"}
        />
      )}
      {reason.targetKind === "day" && (
        <DayField {...target} shownValue={fromFigures} from={context.today} />
      )}
      {fromFigures !== null && item.target !== fromFigures && (
        <TextButton
          label={`Use ${formatTarget(fromFigures)}, from your figures`}
          icon="refresh"
          onPress={() => handleChange("target", null)}
        />
      )}
      {item.field === "photos" && (
        <PhotoPointers
          name={name}
          item={item}
          photos={context.deal.photos}
          onChange={handleChange}
        />
      )}
    </Card>
  );
}

export default ItemEditor;

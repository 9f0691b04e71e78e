import { useState } from "react";
import {
  asTyped,
  FACTS,
  formatDollars,
  getMinClosingDate,
  getTypedPriceTarget,
  SHOTS,
} from "@gablemark/domain";
import { optionsOf } from "../../utils/deals";
import OptionPill from "../common/OptionPill";
import PillGroup, { toggled } from "../common/PillGroup";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import DayField from "../fields/DayField";
import FieldFrame from "../fields/FieldFrame";
import PhotoChooser from "../media/PhotoChooser";
import AmountField, { FigureField } from "./AmountField";
import LargestRepairsButton from "./LargestRepairsButton";
import RepairsSource from "./RepairsSource";

// Each component takes the drafted `item`, the `reviewState`, and `onEdit(edits)` for a tap.

function PriceInputs({ item, reviewState, onEdit }) {
  const { values, context, editor, refresh } = reviewState;
  const standardTarget = context.pricing.target;
  const typedTarget = getTypedPriceTarget(values.advice, context);
  if (item.target === null && !typedTarget) return null;
  return (
    <>
      <AmountField
        label="Target asking price"
        hint="You can lower it. It resets when your figures change."
        text={typedTarget ?? asTyped(item.target)}
        placeholder={asTyped(standardTarget)}
        onChangeText={(target) =>
          editor.editItems({ price: { target, standardTarget } })
        }
        onBlur={refresh}
      />
      {standardTarget !== null && item.target !== standardTarget && (
        <TextButton
          label={`Use ${formatDollars(standardTarget)}, from your figures`}
          icon="refresh"
          onPress={() =>
            onEdit({ target: asTyped(standardTarget), standardTarget })
          }
        />
      )}
    </>
  );
}

const ArvInputs = ({ reviewState }) => (
  <FigureField
    name="arv"
    label="Our after-repair value"
    placeholder="No figure yet"
    reviewState={reviewState}
  />
);

const RepairsInputs = ({ reviewState }) => (
  <>
    {!reviewState.context.isReportComplete && (
      <FigureField
        name="repairs"
        label="Our repair estimate"
        placeholder="No figure yet"
        reviewState={reviewState}
      />
    )}
    <RepairsSource reviewState={reviewState} />
    <LargestRepairsButton reviewState={reviewState} />
  </>
);

function PhotosInputs({ item, reviewState, onEdit }) {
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
              onPress={() => onEdit({ shots: toggled(item.shots, shot) })}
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
      <FieldFrame label="Photos to retake">
        <PhotoChooser
          photos={reviewState.context.deal.photos}
          value={item.photoKeys}
          onChange={(photoKeys) => onEdit({ photoKeys })}
        />
      </FieldFrame>
    </>
  );
}

const FactsInputs = ({ item, onEdit }) => (
  <FieldFrame label="Which fact?">
    <PillGroup
      label="Which fact?"
      options={optionsOf(FACTS)}
      value={item.field}
      onChange={(field) => onEdit({ field })}
    />
  </FieldFrame>
);

const TimeInputs = ({ item, reviewState }) => (
  <DayField
    name="items.time.target"
    label="Extend closing to"
    shownValue={item.target}
    from={getMinClosingDate(reviewState.context)}
  />
);

/** The inputs of each reason that has any, by reason. */
export const ITEM_INPUTS = {
  price: PriceInputs,
  arv: ArvInputs,
  repairs: RepairsInputs,
  photos: PhotosInputs,
  facts: FactsInputs,
  time: TimeInputs,
};

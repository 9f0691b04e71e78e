import { useController } from "react-hook-form";
import { RATINGS } from "@gablemark/domain";
import { Row } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import OptionTile from "./OptionTile";

const RATING_VALUES = Object.keys(RATINGS).map(Number);

/** The 1 to 5 condition scale, as one row from worst to best. */
function RatingField({ name, label }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} gap="xs" align="stretch">
        {RATING_VALUES.map((rating) => (
          <OptionTile
            key={rating}
            role="radio"
            label={`${rating} ${RATINGS[rating].label}`}
            aria-checked={field.value === rating}
            isSelected={field.value === rating}
            title={rating}
            titleVariant="figure"
            caption={RATINGS[rating].label}
            onPress={() => field.onChange(rating)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export default RatingField;

import { useState } from "react";
import { asTyped, ownSaleFormSchema } from "@gablemark/domain";
import IconButton from "../common/IconButton";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import CompSheet from "../deals/CompSheet";
import NumberField from "../fields/NumberField";

/** Opens the form for a sale that wasn't imported: a new one, or `sale` to edit or remove. */
function OwnSaleButton({ sale, isLand, onSave, onRemove }) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);

  function handleRemove() {
    setIsOpen(false);
    onRemove();
  }

  return (
    <>
      {sale ? (
        <IconButton
          icon="create-outline"
          color="action"
          label={`Edit ${sale.address}`}
          onPress={openSheet}
        />
      ) : (
        <PillButton
          label="Enter a sale"
          icon="add"
          kind="outline"
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <CompSheet
          comp={sale}
          schema={ownSaleFormSchema}
          extraValues={{
            beds: asTyped(sale?.beds),
            baths: asTyped(sale?.baths),
            yearBuilt: String(sale?.yearBuilt ?? ""),
          }}
          onSave={onSave}
          onClose={() => setIsOpen(false)}
        >
          {!isLand && (
            <>
              <Row gap="md" align="flex-start">
                <NumberField name="beds" label="Beds" optional grow />
                <NumberField
                  name="baths"
                  label="Baths"
                  inputMode="decimal"
                  optional
                  grow
                />
              </Row>
              <NumberField name="yearBuilt" label="Year built" optional />
            </>
          )}
          {sale && (
            <TextButton
              centered
              label="Remove this sale"
              color="danger"
              onPress={handleRemove}
            />
          )}
        </CompSheet>
      )}
    </>
  );
}

export default OwnSaleButton;

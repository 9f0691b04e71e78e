import { useState } from "react";
import {
  listChosenIds,
  MAX_CHOSEN_SALES,
  MAX_OWN_SALES,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import PillGroup, { toggled } from "../common/PillGroup";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import TextButton from "../common/TextButton";
import OwnSaleButton from "./OwnSaleButton";
import SaleRow, { getSaleName } from "./SaleRow";

const INITIAL_OTHER_COUNT = 6;

const SORTS = [
  { value: "similarity", label: "Most alike" },
  { value: "adjustedPrice", label: "Highest first" },
];

/**
 * The chosen comps and the other nearby sales. A row stays where it was mounted when
 * it is struck or added, so a second tap undoes the first and never hits its neighbor.
 */
function CompLists({ roundEstimate, selection, valuation, onChange }) {
  const { candidates, subject } = roundEstimate;
  const { ownSales } = selection;
  const chosenIds = listChosenIds(roundEstimate, selection);
  const [initialIds] = useState(chosenIds);
  const [sortField, setSortField] = useState("similarity");
  const [showsAll, setShowsAll] = useState(false);

  const comps = valuation?.comps ?? [];
  const isFull = chosenIds.length >= MAX_CHOSEN_SALES;
  const others = candidates
    .filter(({ id }) => !initialIds.includes(id))
    .sort((left, right) => right[sortField] - left[sortField]);

  function renderImportedSale(sale) {
    const comp = comps.find(({ id }) => id === sale.id);
    return (
      <SaleRow
        key={sale.id}
        sale={comp ?? sale}
        isStruck={!comp && initialIds.includes(sale.id)}
        control={
          <IconButton
            icon={comp ? "checkmark-circle" : "add-circle-outline"}
            color={comp ? "action" : "muted"}
            label={`${comp ? "Strike" : "Add"} ${getSaleName(sale)}`}
            disabled={!comp && isFull}
            onPress={() => onChange({ saleIds: toggled(chosenIds, sale.id) })}
          />
        }
      />
    );
  }

  const replaceOwnSale = (index, ...replacement) =>
    onChange({
      ownSales: [
        ...ownSales.slice(0, index),
        ...replacement,
        ...ownSales.slice(index + 1),
      ],
    });

  const isLand = subject.propertyType === "land";
  const renderOwnSale = (comp, index) => (
    <SaleRow
      key={comp.id}
      sale={comp}
      control={
        <OwnSaleButton
          sale={ownSales[index]}
          isLand={isLand}
          onSave={(sale) => replaceOwnSale(index, sale)}
          onRemove={() => replaceOwnSale(index)}
        />
      }
    />
  );

  return (
    <>
      <Section title="Comps, adjusted to match">
        <RowGroup>
          {candidates
            .filter(({ id }) => initialIds.includes(id))
            .map(renderImportedSale)}
          {comps
            .filter(({ source }) => source === "reviewer")
            .map(renderOwnSale)}
        </RowGroup>
        {ownSales.length < MAX_OWN_SALES && (
          <OwnSaleButton
            isLand={isLand}
            onSave={(sale) => replaceOwnSale(ownSales.length, sale)}
          />
        )}
        <AppText variant="caption">
          {`The wholesaler sees the chosen comps with your decision, and so do buyers if you accept. Use up to ${MAX_CHOSEN_SALES} imported sales and ${MAX_OWN_SALES} of your own.`}
        </AppText>
      </Section>
      {others.length > 0 && (
        <Section title="Other sales nearby">
          <PillGroup
            label="Order of the other sales"
            options={SORTS}
            value={sortField}
            onChange={setSortField}
          />
          <RowGroup>
            {others
              .slice(0, showsAll ? others.length : INITIAL_OTHER_COUNT)
              .map(renderImportedSale)}
          </RowGroup>
          {!showsAll && others.length > INITIAL_OTHER_COUNT && (
            <TextButton
              centered
              label={`Show all ${others.length}`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  );
}

export default CompLists;

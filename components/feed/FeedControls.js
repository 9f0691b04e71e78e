import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { formatCount, FEED_SORTS, searchNamingSchema } from "@gablemark/domain";
import { useSaveSearch } from "../../hooks/useSavedSearches";
import { announce } from "../../utils/announce";
import { activeFilters, displayFilters } from "../../utils/deals";
import CapsuleSwitch from "../common/CapsuleSwitch";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import OptionPill from "../common/OptionPill";
import { Strip } from "../common/PillGroup";
import RowGroup from "../common/RowGroup";
import { Row } from "../common/Stack";
import FormSheet from "../modals/FormSheet";
import Sheet from "../modals/Sheet";
import { SearchNamingFields } from "./CriteriaFields";

const VIEWS = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
];

/** Below this window width, the controls fit one row only with the short Save label. */
const COMPACT_WIDTH = 360;

function SaveSearchSheet({ criteria, onClose }) {
  const save = useSaveSearch();

  async function handleSubmit(naming) {
    const result = await save.run({ ...naming, criteria });
    if (result.status === "succeeded")
      announce("Saved. It’s under the Saved tab.");
    return result;
  }

  return (
    <FormSheet
      title="Save this search"
      schema={searchNamingSchema}
      values={{ label: criteria.placeName || "Anywhere", notify: true }}
      submitLabel="Save"
      task={save}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <SearchNamingFields hint={displayFilters(criteria)} />
    </FormSheet>
  );
}

function FeedControls({ criteria, onCriteria, sort, onSort, view, onView }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const filters = activeFilters(criteria);
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const handleClose = () => setSheet(null);

  function handleSort(chosen) {
    onSort(chosen);
    handleClose();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          strong
          icon="search"
          label={`Filters: ${criteria.placeName || "Anywhere"}`}
          title={criteria.placeName || "Anywhere"}
          subtitle={
            filters.length > 0
              ? `${formatCount(filters.length, "filter")} on`
              : "Filter by place, price and more"
          }
          trailing={<Icon name="options-outline" />}
          onPress={() => navigation.navigate("Filters")}
        />
      </RowGroup>
      {filters.length > 0 && (
        <Strip>
          {filters.map(({ label, clear }) => (
            <OptionPill
              key={label}
              role="button"
              selected
              label={label}
              spokenLabel={`Clear filter: ${label}`}
              trailingIcon="close"
              onPress={() => onCriteria({ ...criteria, ...clear })}
            />
          ))}
        </Strip>
      )}
      <Row spread wrap>
        <Row>
          <OptionPill
            role="button"
            label={FEED_SORTS[sort].label}
            spokenLabel={`Sort: ${FEED_SORTS[sort].label}`}
            trailingIcon="chevron-down"
            onPress={() => setSheet("sort")}
          />
          <OptionPill
            role="button"
            label={isCompact ? "Save" : "Save search"}
            spokenLabel="Save search"
            onPress={() => setSheet("save")}
          />
        </Row>
        <CapsuleSwitch
          label="View"
          options={VIEWS}
          value={view}
          onChange={onView}
        />
      </Row>

      {sheet === "sort" && (
        <Sheet title="Sort by" onClose={handleClose}>
          <RowGroup bare>
            {Object.entries(FEED_SORTS).map(([value, { label, meaning }]) => (
              <ListRow
                key={value}
                role="radio"
                label={label}
                aria-checked={value === sort}
                title={label}
                subtitle={meaning}
                trailing={value === sort && <Icon name="checkmark" />}
                onPress={() => handleSort(value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {sheet === "save" && (
        <SaveSearchSheet criteria={criteria} onClose={handleClose} />
      )}
    </>
  );
}

export default FeedControls;

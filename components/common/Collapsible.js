import { useState } from "react";
import Icon from "./Icon";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";
import { Column } from "./Stack";

/** A row that shows or hides the content under it. Hidden content is not mounted. */
function Collapsible({ title, summary, startsExpanded = false, children }) {
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  return (
    <Column>
      <RowGroup>
        <ListRow
          strong
          title={title}
          subtitle={summary}
          aria-expanded={isExpanded}
          trailing={
            <Icon
              name={isExpanded ? "chevron-up" : "chevron-down"}
              color="muted"
              size="iconSmall"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && children}
    </Column>
  );
}

export default Collapsible;

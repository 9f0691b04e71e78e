import AppText from "./AppText";
import Card from "./Card";
import SegmentBar from "./SegmentBar";
import { Column, Row } from "./Stack";

/** A bar chart in a card. Each bar is { label, value, share, color }. */
function BarList({ bars }) {
  return (
    <Card>
      {bars.map(({ label, value, share, color = "action" }) => (
        <Column key={label} gap="xs">
          <Row spread>
            <AppText color="ink" grow>
              {label}
            </AppText>
            <AppText variant="caption" align="right">
              {value}
            </AppText>
          </Row>
          <SegmentBar
            label={`${label}: ${value}`}
            segments={[
              { amount: share * 100, color },
              { amount: 100 - share * 100, color: "divider" },
            ]}
          />
        </Column>
      ))}
    </Card>
  );
}

export default BarList;

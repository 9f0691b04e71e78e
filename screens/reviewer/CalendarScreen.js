import { useState } from "react";
import { OCCUPANCIES } from "@gablemark/domain";
import Card from "../../components/common/Card";
import Chip from "../../components/common/Chip";
import Icon from "../../components/common/Icon";
import Intro from "../../components/common/Intro";
import RowGroup from "../../components/common/RowGroup";
import { Column, Row } from "../../components/common/Stack";
import Tappable from "../../components/common/Tappable";
import TextButton from "../../components/common/TextButton";
import ClosingChip from "../../components/deals/ClosingChip";
import DealRow from "../../components/deals/DealRow";
import Sheet from "../../components/modals/Sheet";
import AgendaScreen from "../../components/showings/AgendaScreen";
import { useDealsWithoutTimes } from "../../hooks/useAvailability";
import { displayCity, formatPagedCount } from "../../utils/deals";

function LeadCard({ queryResult: { data, hasMore }, onPress }) {
  if (!data)
    return (
      <Card>
        <Intro title="Showings" />
      </Card>
    );
  if (data.length === 0)
    return (
      <Card>
        <Intro
          title="Every live deal has times"
          text="Open a deal from the Deals tab to change its times or access instructions."
        />
      </Card>
    );
  const subject = formatPagedCount(
    { count: data.length, hasMore },
    "deal needs",
    "deals need",
  );
  return (
    <Tappable onPress={onPress}>
      <Card>
        <Row>
          <Column grow>
            <Intro
              title={`${subject} times`}
              text="Buyers can’t book until you add some."
            />
          </Column>
          <Icon name="chevron-forward" />
        </Row>
      </Card>
    </Tappable>
  );
}

function CalendarScreen({ navigation }) {
  const withoutTimes = useDealsWithoutTimes();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openDealCalendar(dealId) {
    setIsSheetOpen(false);
    navigation.navigate("DealCalendar", { dealId });
  }

  return (
    <AgendaScreen home title="Showing Calendar">
      <LeadCard
        queryResult={withoutTimes}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Deals that need times"
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup bare>
            {withoutTimes.data?.map((review) => (
              <DealRow
                key={review.id}
                coverKey={review.coverKey}
                address={review.address}
                detail={displayCity(review)}
                onPress={() => openDealCalendar(review.id)}
              >
                <Chip label={OCCUPANCIES[review.occupancy].label} />
                <ClosingChip deal={review} />
              </DealRow>
            ))}
          </RowGroup>
          {withoutTimes.hasMore && (
            <TextButton label="Show more" onPress={withoutTimes.loadMore} />
          )}
        </Sheet>
      )}
    </AgendaScreen>
  );
}

export default CalendarScreen;

import { formatCount, OCCUPANCIES } from "@gablemark/domain";
import Card from "../../components/common/Card";
import Chip from "../../components/common/Chip";
import Intro from "../../components/common/Intro";
import RowGroup from "../../components/common/RowGroup";
import TextButton from "../../components/common/TextButton";
import DealRow from "../../components/deals/DealRow";
import AgendaScreen from "../../components/showings/AgendaScreen";
import { useDealsWithoutTimes } from "../../hooks/useAvailability";
import { displayCity } from "../../utils/deals";

function getHeadline({ data, hasMore }) {
  if (!data) return { title: "Showings" };
  if (data.length === 0)
    return {
      title: "Every live deal has times",
      text: "Open a deal from the Deals tab to change its times or access instructions.",
    };
  return {
    title: `${hasMore ? `${data.length}+ deals need` : formatCount(data.length, "deal needs", "deals need")} times`,
    text: "Buyers can’t book a showing until you add times.",
  };
}

function CalendarScreen({ navigation }) {
  const withoutTimes = useDealsWithoutTimes();
  return (
    <AgendaScreen home title="Showing Calendar">
      <Card gap="xs">
        <Intro {...getHeadline(withoutTimes)} />
        <RowGroup bare>
          {withoutTimes.data?.map((deal) => (
            <DealRow
              key={deal.id}
              coverKey={deal.coverKey}
              address={deal.address}
              detail={displayCity(deal)}
              onPress={() =>
                navigation.navigate("DealCalendar", { dealId: deal.id })
              }
            >
              <Chip label="No times yet" tone="caution" />
              <Chip label={OCCUPANCIES[deal.occupancy].label} />
            </DealRow>
          ))}
        </RowGroup>
        {withoutTimes.hasMore && (
          <TextButton label="Show more" onPress={withoutTimes.loadMore} />
        )}
      </Card>
    </AgendaScreen>
  );
}

export default CalendarScreen;

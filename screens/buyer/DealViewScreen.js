import {
  formatDollars,
  getDisplayStatus,
  hasReadReport,
  joinSentences,
  LEAD_PAINT_BANNED,
  OCCUPANCIES,
  photosOf,
} from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import Chip from "../../components/common/Chip";
import Figures from "../../components/common/Figures";
import Intro from "../../components/common/Intro";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import Section from "../../components/common/Section";
import { Row } from "../../components/common/Stack";
import ClosingChip from "../../components/deals/ClosingChip";
import ComplaintButton from "../../components/deals/ComplaintButton";
import DealSpread from "../../components/deals/DealSpread";
import PropertySections from "../../components/deals/PropertySections";
import StatusChip from "../../components/deals/StatusChip";
import ListingScreen from "../../components/feed/ListingScreen";
import ScheduleFooter from "../../components/feed/ScheduleFooter";
import Screen from "../../components/layout/Screen";
import PhotoMosaic from "../../components/media/PhotoMosaic";
import OwnOfferRow from "../../components/offers/OwnOfferRow";
import { useDeal } from "../../hooks/useDeal";
import { useOwnOffer } from "../../hooks/useOffers";
import { useReportView } from "../../hooks/useReportView";
import { displayPlace, displaySize } from "../../utils/deals";

const buildDisclosures = ({ yearBuilt }) =>
  joinSentences(
    "What is offered is an interest in a purchase contract, not the property itself.",
    "Values are estimates, not an appraisal, and the Damage Report is not a licensed inspection.",
    yearBuilt !== null &&
      yearBuilt < LEAD_PAINT_BANNED &&
      `Homes built before ${LEAD_PAINT_BANNED}, like this one, may contain lead paint.`,
  );

function AsIsFigures({ deal: { asIsValue, askingPrice } }) {
  const isOver = askingPrice > asIsValue;
  return (
    <Figures
      figures={[
        { label: "As-is value", value: formatDollars(asIsValue) },
        {
          label: isOver ? "Asking over as-is" : "Asking under as-is",
          value: formatDollars(Math.abs(asIsValue - askingPrice)),
          color: isOver ? "danger" : "action",
        },
      ]}
    />
  );
}

function DealViewScreen({ navigation, route }) {
  const { dealId } = route.params;
  const offer = useOwnOffer(dealId).data;
  const reportView = useReportView(dealId).data;
  const openScreen = (screen) => navigation.navigate(screen, { dealId });

  return (
    <ListingScreen queryResult={useDeal(dealId)} title="Deal">
      {(deal) => {
        const hasRead = hasReadReport(reportView, deal);
        return (
          <Screen
            lead
            title={deal.address}
            subtitle={displayPlace(deal)}
            footer={<ScheduleFooter deal={deal} hasRead={hasRead} />}
          >
            <PhotoMosaic tall photos={photosOf(deal)} />
            <Card>
              <Intro
                title={formatDollars(deal.askingPrice)}
                color="ink"
                text={displaySize(deal)}
              />
              <Row gap="xs" wrap>
                <Chip
                  label={`${formatDollars(deal.spread)} est. spread`}
                  tone={deal.spread < 0 ? "danger" : "good"}
                />
                <Chip label={OCCUPANCIES[deal.occupancy].label} />
                <ClosingChip deal={deal} />
                {deal.status !== "live" && (
                  <StatusChip status={getDisplayStatus(deal)} />
                )}
              </Row>
            </Card>
            {offer && <OwnOfferRow offer={offer} />}
            <Section title="Damage Report">
              <Card>
                <Figures
                  figures={[
                    {
                      label: "Total repairs",
                      value: formatDollars(deal.totalRepairs),
                    },
                    {
                      label: "Big-ticket items",
                      value: deal.bigTicketCount,
                      color: deal.bigTicketCount > 0 ? "danger" : "ink",
                    },
                  ]}
                />
                {reportView && !hasRead && (
                  <Notice
                    tone="caution"
                    text="The report has changed since you read it."
                  />
                )}
                <PillButton
                  label="Open the Damage Report"
                  icon="document-text-outline"
                  kind={hasRead ? "outline" : "solid"}
                  onPress={() => openScreen("DamageReport")}
                />
              </Card>
            </Section>
            <Section title="Valuation">
              <DealSpread deal={deal} header={<AsIsFigures deal={deal} />}>
                <PillButton
                  label="Run the numbers"
                  icon="calculator-outline"
                  kind="outline"
                  onPress={() => openScreen("RunNumbers")}
                />
              </DealSpread>
            </Section>
            <PropertySections deal={deal} />
            <Section title="Before you buy">
              <AppText variant="caption">{buildDisclosures(deal)}</AppText>
              {deal.status === "live" && <ComplaintButton dealId={dealId} />}
            </Section>
          </Screen>
        );
      }}
    </ListingScreen>
  );
}

export default DealViewScreen;

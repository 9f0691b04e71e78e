import { useWatch } from "react-hook-form";
import {
  formatDollars,
  joinSentences,
  listRaisedItems,
  parseDollars,
  priceDeal,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import useReviewPolicy from "../../hooks/useReviewPolicy";
import useToday from "../../hooks/useToday";
import { buildFeeFact } from "../../utils/facts";
import LossWarning from "../advice/LossWarning";
import Card from "../common/Card";
import FactList from "../common/FactList";
import Notice from "../common/Notice";
import Section from "../common/Section";
import SpreadCard from "../deals/SpreadCard";
import DayField from "../fields/DayField";
import MoneyField from "../fields/MoneyField";
import AdviceBeside from "./AdviceBeside";
import { useDealForm } from "./DealFormContext";

const useAmounts = (...names) =>
  useDebouncedWatch((values) =>
    names.map((name) => parseDollars(values[name])),
  );

function PriceCeiling() {
  const amounts = useAmounts("askingPrice", "arvEstimate", "repairEstimate");
  const [askingPrice, ownArv, ownRepairs] = amounts;
  const reviewPolicy = useReviewPolicy().data;
  const { rejected } = useDealForm();
  const advice = rejected?.rejection.advice;
  const raisedItems = listRaisedItems(rejected?.events ?? []);
  // A ceiling could contradict the target of any round's price item.
  if (raisedItems.some(({ reason }) => reason === "price")) return null;
  const arv = advice?.reviewerFigures?.arv ?? ownArv;
  const repairs = advice?.reviewerFigures?.repairs ?? ownRepairs;
  if (arv === null || repairs === null) return null;

  const { target, gap } = priceDeal({
    askingPrice: askingPrice ?? 0,
    arv,
    repairs,
    standard: reviewPolicy,
  });
  const basis =
    arv === ownArv && repairs === ownRepairs
      ? "your estimates"
      : "the reviewer’s figures";
  if (target === null)
    return (
      <Notice
        tone="caution"
        title="No price works"
        text={`On ${basis}, repairs leave buyers no room.`}
      />
    );
  return (
    <Notice
      tone={gap > 0 ? "caution" : "good"}
      title={`Buyers can pay up to ${formatDollars(target)}`}
      text={joinSentences(
        `That is the price ceiling on ${basis}.`,
        gap > 0 && `You’re ${formatDollars(gap)} over.`,
      )}
    />
  );
}

function OwnSpread() {
  const amounts = useAmounts("askingPrice", "arvEstimate", "repairEstimate");
  const [askingPrice, arv, repairs] = amounts;
  return (
    !amounts.includes(null) && (
      <SpreadCard
        askingPrice={askingPrice}
        arv={arv}
        repairs={repairs}
        source="On your estimates."
      />
    )
  );
}

function OwnFee() {
  const [askingPrice, contractPrice] = useAmounts(
    "askingPrice",
    "contractPrice",
  );
  const fact = buildFeeFact("Your fee", { askingPrice, contractPrice });
  if (!fact) return null;
  return (
    <>
      <FactList facts={[fact]} />
      <LossWarning askingPrice={askingPrice} contractPrice={contractPrice} />
    </>
  );
}

function NumbersStep() {
  const today = useToday();
  return (
    <>
      <Card>
        <MoneyField
          name="askingPrice"
          label="Asking price"
          hint="What a buyer pays, your fee included."
        />
        <AdviceBeside fields={["askingPrice"]} />
        <MoneyField
          name="arvEstimate"
          label="After-repair value (ARV)"
          hint="What it would sell for once fixed up."
        />
        <AdviceBeside fields={["arvEstimate"]} />
        <MoneyField name="repairEstimate" label="Estimated repairs" />
        <AdviceBeside fields={["repairEstimate"]} />
        <PriceCeiling />
      </Card>
      <OwnSpread />
      <Section title="Your contract">
        <Card>
          <MoneyField
            name="contractPrice"
            label="Contract price"
            optional
            hint="Hidden from buyers. With it, advice can say whether you need the seller."
          />
          <OwnFee />
          <DayField
            name="closingDate"
            label="Closing date"
            optional
            from={today}
          />
          <AdviceBeside fields={["closingDate"]} />
          <RentField />
        </Card>
      </Section>
    </>
  );
}

const RentField = () =>
  useWatch({ name: "propertyType" }) !== "land" && (
    <MoneyField
      name="monthlyRent"
      label="Monthly rent"
      optional
      hint="What it rents for, or would once repaired."
    />
  );

export default NumbersStep;

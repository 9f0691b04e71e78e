import { useWatch } from "react-hook-form";
import { parseDollars } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import useToday from "../../hooks/useToday";
import Card from "../common/Card";
import FactList from "../common/FactList";
import Section from "../common/Section";
import { feeFact } from "../deals/PrivateSection";
import SpreadCard from "../deals/SpreadCard";
import DayField from "../fields/DayField";
import MoneyField from "../fields/MoneyField";
import AdviceBeside from "./AdviceBeside";

const useAmounts = (...names) =>
  useDebouncedWatch((values) =>
    names.map((name) => parseDollars(values[name])),
  );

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
  const fact = feeFact(
    ...useAmounts("askingPrice", "contractPrice"),
    "Your fee",
  );
  return fact && <FactList facts={[fact]} />;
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

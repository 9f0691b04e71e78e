import { useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import {
  asTyped,
  formatDollars,
  isOfferPending,
  typedOfferAmountField,
  wasOfferChosen,
} from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import CapsuleSwitch from "../../components/common/CapsuleSwitch";
import Card from "../../components/common/Card";
import FactList from "../../components/common/FactList";
import Section from "../../components/common/Section";
import { Column, Row } from "../../components/common/Stack";
import ListingScreen from "../../components/feed/ListingScreen";
import STRATEGIES from "../../components/feed/strategies";
import MoneyField from "../../components/fields/MoneyField";
import NumberField from "../../components/fields/NumberField";
import Footer from "../../components/layout/Footer";
import Screen from "../../components/layout/Screen";
import useAssumptions from "../../hooks/useAssumptions";
import { useDeal } from "../../hooks/useDeal";
import { useOwnOffer } from "../../hooks/useOffers";
import { optionsOf } from "../../utils/deals";

const TITLE = "Run the numbers";

/** The footer stays above the keyboard, so the result is visible while an assumption is edited. */
function ResultFooter({ outcome, needsRent }) {
  const prompt = needsRent
    ? "Enter the rent you expect."
    : "Fix the assumption marked above.";
  return (
    <Footer>
      <Column gap="none" grow role="status" aria-live="polite">
        <AppText
          variant="headline"
          color={outcome?.result < 0 ? "attention" : "card"}
        >
          {outcome?.title ?? "One more figure"}
        </AppText>
        <AppText variant="caption" color="onInk">
          {outcome?.text ?? prompt}
        </AppText>
      </Column>
    </Footer>
  );
}

function Worksheet({ deal, defaultPrice, assumptions, onAssumptionsChange }) {
  const [strategyName, setStrategyName] = useState("flip");
  const { schema, parse, explain, rows, workingTitle } =
    STRATEGIES[strategyName];
  const listedRent = asTyped(deal.monthlyRent);
  const form = useForm({
    defaultValues: {
      ...assumptions,
      price: null,
      rental: { ...assumptions.rental, monthlyRent: listedRent },
    },
  });
  const { price: priceText, [strategyName]: values } = useWatch({
    control: form.control,
  });
  const defaultPriceText = asTyped(defaultPrice);
  const price = typedOfferAmountField.safeParse(priceText ?? defaultPriceText);
  const { data, error } = parse(values);
  const outcome =
    data && price.success
      ? explain({ ...deal, askingPrice: price.data }, data)
      : null;
  const needsRent = values.monthlyRent === "";

  /** The rent belongs to this deal, and invalid text would block the next one, so neither is stored. */
  function storeAssumption(name, text) {
    if (name === "monthlyRent" || !schema.shape[name].safeParse(text).success)
      return;
    onAssumptionsChange({
      ...assumptions,
      [strategyName]: { ...assumptions[strategyName], [name]: text },
    });
  }

  function renderField({ dollars, name, label }) {
    const isRent = name === "monthlyRent";
    const issue = error?.issues.find(({ path }) => path[0] === name);
    const field = {
      name: `${strategyName}.${name}`,
      label,
      grow: true,
      hint:
        isRent && listedRent && `The wholesaler’s figure is $${listedRent}.`,
      error: isRent && needsRent ? undefined : issue?.message,
      onChanged: () => storeAssumption(name, form.getValues(field.name)),
    };
    return dollars ? (
      <MoneyField key={field.name} {...field} />
    ) : (
      <NumberField key={field.name} inputMode="decimal" {...field} />
    );
  }

  return (
    <Screen
      lead
      title={TITLE}
      subtitle={deal.address}
      footer={<ResultFooter outcome={outcome} needsRent={needsRent} />}
    >
      <Card>
        <CapsuleSwitch
          label="Strategy"
          options={optionsOf(STRATEGIES)}
          value={strategyName}
          onChange={setStrategyName}
        />
        <FormProvider {...form}>
          <MoneyField
            name="price"
            label="Your price"
            shownValue={defaultPriceText}
            hint={`The asking price is ${formatDollars(deal.askingPrice)}.`}
            error={price.error?.issues[0].message}
          />
          {rows.map((fields) => (
            <Row key={fields[0].name} gap="md" align="flex-start">
              {fields.map(renderField)}
            </Row>
          ))}
        </FormProvider>
        <AppText variant="caption">
          We remember these for your next deal, except the price and the rent.
        </AppText>
      </Card>
      {outcome && (
        <Section title={workingTitle}>
          <Card>
            <FactList facts={outcome.facts} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

function RunNumbersScreen({ route }) {
  const { dealId, price } = route.params;
  const [assumptions, setAssumptions] = useAssumptions();
  const offer = useOwnOffer(dealId).data;
  const offerAmount =
    isOfferPending(offer) || wasOfferChosen(offer) ? offer.amount : null;
  // A link gives `price` as text.
  const linkedPrice = typedOfferAmountField.safeParse(String(price)).data;
  return (
    <ListingScreen queryResult={useDeal(dealId)} title={TITLE}>
      {(deal) =>
        assumptions ? (
          <Worksheet
            deal={deal}
            defaultPrice={linkedPrice ?? offerAmount ?? deal.askingPrice}
            assumptions={assumptions}
            onAssumptionsChange={setAssumptions}
          />
        ) : (
          <Screen lead title={TITLE} subtitle={deal.address} />
        )
      }
    </ListingScreen>
  );
}

export default RunNumbersScreen;

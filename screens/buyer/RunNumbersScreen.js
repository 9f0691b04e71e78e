import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { asTyped, USUAL_ASSUMPTIONS } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import CapsuleSwitch from "../../components/common/CapsuleSwitch";
import Card from "../../components/common/Card";
import FactList from "../../components/common/FactList";
import Intro from "../../components/common/Intro";
import Section from "../../components/common/Section";
import { Row } from "../../components/common/Stack";
import ListingScreen from "../../components/feed/ListingScreen";
import STRATEGIES from "../../components/feed/strategies";
import MoneyField from "../../components/fields/MoneyField";
import NumberField from "../../components/fields/NumberField";
import Screen from "../../components/layout/Screen";
import { useListing } from "../../hooks/useListing";
import useRemembered from "../../hooks/useRemembered";
import useSchemaForm from "../../hooks/useSchemaForm";
import { optionsOf } from "../../utils/deals";

function Worksheet({
  deal,
  strategy: { schema, explain, rows },
  assumed,
  onAssume,
}) {
  const form = useSchemaForm(schema, assumed);
  const { data, error } = schema.safeParse(useWatch({ control: form.control }));
  const outcome = data && explain(deal, data);

  function renderField({ dollars, name, label }) {
    const field = {
      name,
      label,
      grow: true,
      error: error?.issues.find(({ path }) => path[0] === name)?.message,
      onChanged: () => onAssume(form.getValues()),
    };
    return dollars ? (
      <MoneyField key={name} {...field} />
    ) : (
      <NumberField key={name} inputMode="decimal" {...field} />
    );
  }

  return (
    <>
      <Card>
        {outcome ? (
          <>
            <Intro
              title={outcome.title}
              text={outcome.text}
              color={outcome.result < 0 ? "danger" : "action"}
            />
            <FactList facts={outcome.facts} />
          </>
        ) : (
          <Intro
            title="One more figure"
            text="Fill in the assumption marked below to see the result."
          />
        )}
      </Card>
      <Section title="Your assumptions">
        <Card>
          <FormProvider {...form}>
            {rows.map((fields) => (
              <Row key={fields[0].name} gap="md" align="flex-start">
                {fields.map(renderField)}
              </Row>
            ))}
          </FormProvider>
        </Card>
        <AppText variant="caption">
          We remember these for your next deal, except the rent.
        </AppText>
      </Section>
    </>
  );
}

function RunNumbersScreen({ route }) {
  const [kind, setKind] = useState("flip");
  const [remembered, remember] = useRemembered(
    "assumptions",
    USUAL_ASSUMPTIONS,
  );
  const [rent, setRent] = useState(null);

  function handleAssume({ monthlyRent, ...assumptions }) {
    setRent(monthlyRent);
    remember({ ...remembered, [kind]: assumptions });
  }

  return (
    <ListingScreen
      live={useListing(route.params.dealId)}
      title="Run the numbers"
    >
      {(deal) => (
        <Screen title="Run the numbers" subtitle={deal.address}>
          <CapsuleSwitch
            label="Strategy"
            options={optionsOf(STRATEGIES)}
            value={kind}
            onChange={setKind}
          />
          {remembered && (
            <Worksheet
              key={kind}
              deal={deal}
              strategy={STRATEGIES[kind]}
              assumed={{
                ...remembered[kind],
                monthlyRent: rent ?? asTyped(deal.monthlyRent),
              }}
              onAssume={handleAssume}
            />
          )}
        </Screen>
      )}
    </ListingScreen>
  );
}

export default RunNumbersScreen;

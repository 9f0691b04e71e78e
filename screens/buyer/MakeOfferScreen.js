import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import {
  asTyped,
  buildOfferFormSchema,
  dealSpread,
  findOfferErrorReason,
  formatDay,
  formatDollars,
  hasSameOfferTerms,
  isImplausiblyLow,
  isOfferPending,
  typedOfferAmountField,
  wasOfferChosen,
} from "@gablemark/domain";
import Card from "../../components/common/Card";
import Figures from "../../components/common/Figures";
import Intro from "../../components/common/Intro";
import Notice from "../../components/common/Notice";
import TextButton from "../../components/common/TextButton";
import ListingScreen from "../../components/feed/ListingScreen";
import DayField from "../../components/fields/DayField";
import MoneyField from "../../components/fields/MoneyField";
import TextField from "../../components/fields/TextField";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import { useDeal } from "../../hooks/useDeal";
import useFormTask from "../../hooks/useFormTask";
import useNow from "../../hooks/useNow";
import useObservedTask from "../../hooks/useObservedTask";
import { useMakeOffer, useOwnOffer } from "../../hooks/useOffers";
import usePropertyToday from "../../hooks/usePropertyToday";
import { useOwnQualification } from "../../hooks/useQualification";
import { useReportView } from "../../hooks/useReportView";
import useSchemaForm from "../../hooks/useSchemaForm";
import { announce } from "../../utils/announce";
import { getActionErrorMessage } from "../../utils/errors";
import {
  allowMissingDocument,
  combineQueryResults,
} from "../../utils/queryResults";

const TITLE = "Make an offer";

/** Watches the amount by itself, so that a keystroke doesn't render the whole form. */
function AmountFigures({ deal }) {
  const navigation = useNavigation();
  const qualification = useOwnQualification().data;
  const amountText = useWatch({ name: "amount" });
  const amount = typedOfferAmountField.safeParse(amountText).data;
  const price = amount ?? deal.askingPrice;
  const spread = dealSpread({ ...deal, askingPrice: price });
  return (
    <>
      <Figures
        figures={[
          { label: "Asking price", value: formatDollars(deal.askingPrice) },
          {
            label: amount ? "Spread at your price" : "Spread at asking",
            value: formatDollars(spread),
            color: spread < 0 ? "danger" : "action",
          },
        ]}
      />
      {isImplausiblyLow(price, deal) && (
        <Notice
          tone="caution"
          text="That’s less than half the asking price. Check the amount."
        />
      )}
      {qualification && amount > qualification.maxPurchase && (
        <Notice
          tone="caution"
          text={`That’s over the ${formatDollars(qualification.maxPurchase)} you’re pre-qualified for. Say in your note how you’d fund it.`}
        />
      )}
      <TextButton
        label="Run the numbers at this price"
        icon="calculator-outline"
        onPress={() =>
          navigation.navigate("RunNumbers", { dealId: deal.id, price })
        }
      />
    </>
  );
}

function OfferForm({ deal, offer, reportView }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = usePropertyToday(deal);
  const errorReason = findOfferErrorReason({ deal, reportView, now: useNow() });
  const form = useSchemaForm(buildOfferFormSchema(deal, today), {
    amount: offer ? asTyped(offer.amount) : "",
    closingDate: offer?.closingDate ?? deal.closingDate,
    note: offer?.note ?? "",
  });
  const dealId = deal.id;
  const offerTask = useObservedTask(useMakeOffer(), {
    isApplied: (terms) =>
      isOfferPending(offer) &&
      offer.reportVersion === deal.reportVersion &&
      hasSameOfferTerms(offer, terms),
    onApplied: handleSent,
  });
  const makeOffer = useFormTask(form, offerTask);
  const sendOffer = (terms) => makeOffer.run({ dealId, ...terms });

  function handleSent() {
    announce("Your offer is with our reviewers.");
    navigation.popTo("Offer", { dealId });
  }

  const isChosen = wasOfferChosen(offer);
  useEffect(() => {
    if (isChosen && isFocused) navigation.popTo("Offer", { dealId });
  }, [navigation, dealId, isChosen, isFocused]);

  return (
    <Screen
      lead
      title={isOfferPending(offer) ? "Change your offer" : TITLE}
      subtitle={deal.address}
      hasUnsavedChanges={makeOffer.hasUnsavedChanges}
      footer={
        <SendFooter
          label="Send offer"
          task={makeOffer}
          caption={errorReason && getActionErrorMessage(errorReason)}
          disabled={errorReason !== null}
          onPress={form.handleSubmit(sendOffer)}
        />
      }
    >
      <FormProvider {...form}>
        <Card>
          <Intro
            title="What would you pay?"
            text="This is not a contract. You can change or withdraw it until it’s chosen."
          />
          {errorReason === "report_unread" && (
            <Notice
              tone="caution"
              text="Read the current report before you offer."
            >
              <TextButton
                label="Open the Damage Report"
                onPress={() => navigation.navigate("DamageReport", { dealId })}
              />
            </Notice>
          )}
          <MoneyField name="amount" label="Your offer" />
          <AmountFigures deal={deal} />
        </Card>
        <Card>
          <DayField
            name="closingDate"
            label="You can close by"
            from={today}
            to={deal.closingDate}
            hint={
              deal.closingDate &&
              `The seller’s contract closes on ${formatDay(deal.closingDate)}.`
            }
          />
          <TextField
            name="note"
            label="Note to the reviewers"
            hint="The wholesaler sees your amount and date, never your name or note. Other buyers see nothing."
            optional
            multiline
            tall
          />
        </Card>
      </FormProvider>
    </Screen>
  );
}

function MakeOfferScreen({ route }) {
  const { dealId } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    offer: allowMissingDocument(useOwnOffer(dealId)),
    reportView: allowMissingDocument(useReportView(dealId)),
  });
  return (
    <ListingScreen queryResult={queryResult} title={TITLE}>
      {(data) => <OfferForm {...data} />}
    </ListingScreen>
  );
}

export default MakeOfferScreen;

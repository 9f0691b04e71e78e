import {
  asTyped,
  buildReviewContext,
  buildReviewParts,
  editAdviceItems,
  getItemTitle,
  listPriceRows,
  mapSystems,
  parseDollars,
  plusDays,
  readAdviceForm,
  readReviewValues,
} from "@gablemark/domain";
import {
  appendRound,
  buildDeal,
  buildDocument,
  buildPhoto,
  sendAdvice,
  TODAY,
} from "../fixtures.js";

// Plays a scenario through the functions that the app and the server call.

const editItem = ({ values }, reason, edits) => ({
  advice: editAdviceItems(values.advice, { [reason]: edits }),
});

const editSystems = ({ values: { report } }, getFields) => ({
  report: {
    ...report,
    systems: mapSystems((system) => ({
      ...report.systems[system],
      ...getFields(system, report.systems[system]),
    })),
  },
});

/** Each takes the reviewer's state and the edit, and returns the changes to save. */
const REVIEWER_EDITS = {
  setArv: (state, { amount }) => ({ figures: { arv: asTyped(amount) } }),
  setRepairs: (state, { amount }) => ({
    figures: { repairs: asTyped(amount) },
  }),
  setArvInReport: ({ values }, { amount }) => ({
    report: { ...values.report, assessedArv: asTyped(amount) },
  }),
  setSystemCost: (state, edit) =>
    editSystems(state, (system) =>
      system === edit.system ? { cost: asTyped(edit.amount) } : {},
    ),
  finishReport: (state) =>
    editSystems(state, (system, { cost }) => ({
      rating: 3,
      cost: cost || "0",
    })),
  includeItem: (state, { reason, mustFix }) =>
    editItem(state, reason, { isIncluded: true, mustFix }),
  resolveItem: (state, { reason }) =>
    editItem(state, reason, { isIncluded: false }),
  writeNote: (state, { reason }) =>
    editItem(state, reason, { note: `Note of round ${state.round}` }),
  typePriceTarget(state, { percent }) {
    const standardTarget = buildReviewerContext(state).pricing.target;
    const target = asTyped(Math.round((standardTarget * percent) / 100));
    return editItem(state, "price", { target, standardTarget });
  },
  chooseDate: (state, { dayOffset }) =>
    editItem(state, "time", { target: plusDays(state.today, dayOffset) }),
  chooseFact: (state, { field }) => editItem(state, "facts", { field }),
  choosePhotos(state, { shots, markedCount }) {
    const marked = state.deal.photos.slice(0, markedCount);
    const photoKeys = marked.map(({ key }) => key);
    return editItem(state, "photos", { shots, photoKeys });
  },
  chooseOutlook: ({ values }, { outlook }) => ({
    advice: { ...values.advice, outlook },
  }),
};

/** The amounts in `text`, so that the wholesaler acts on what they read and not on a stored field. */
export const readAmounts = (text) =>
  (text.match(/\$[\d,]*\d/g) ?? []).map(parseDollars);

export const readPriceTable = (item) =>
  Object.fromEntries(
    listPriceRows(item).map(({ label, value }) => [label, parseDollars(value)]),
  );

const attachDocument = (kind) => (item, deal, round) => ({
  documents: [...deal.documents, buildDocument(kind, round)],
});

const CORRECT_FACTS = [
  {
    propertyType: "single_family",
    sqft: 1_400,
    beds: 3,
    baths: 2,
    yearBuilt: 1990,
  },
  {
    propertyType: "townhouse",
    sqft: 1_450,
    beds: 4,
    baths: 2.5,
    yearBuilt: 1991,
  },
];

/** Each returns the fields that a wholesaler changes to do exactly what `item` says. */
const FIXES = {
  price(item, deal) {
    const table = readPriceTable(item);
    return {
      askingPrice: table["Buyers can pay"] ?? deal.askingPrice,
      contractPrice: table["Ask the seller for"] ?? deal.contractPrice,
    };
  },
  arv(item, deal, round) {
    const [target] = readAmounts(getItemTitle(item));
    if (target !== undefined) return { arvEstimate: target };
    const comps = [1, 2, 3].map((number) => ({
      address: `${round}${number} Elm St`,
      price: deal.arvEstimate,
      sqft: deal.sqft,
      miles: 0.5,
      soldOn: TODAY,
    }));
    return { comps };
  },
  repairs(item, deal, round) {
    const [target] = readAmounts(getItemTitle(item));
    if (target !== undefined) return { repairEstimate: target };
    return attachDocument("bid")(item, deal, round);
  },
  photos({ shots, photoKeys }, deal, round) {
    const isMarked = ({ key }) => photoKeys.includes(key);
    const retakes = deal.photos.filter(isMarked).map(({ shot }) => shot);
    const labels = [...shots, ...retakes];
    const added = (labels.length > 0 ? labels : [null]).map((shot, index) =>
      buildPhoto(`${round}0${index}`, shot),
    );
    return {
      photos: [...deal.photos.filter((photo) => !isMarked(photo)), ...added],
    };
  },
  facts: ({ field }, deal) =>
    CORRECT_FACTS.find((facts) => facts[field] !== deal[field]),
  risk: attachDocument("inspection"),
  contract: attachDocument("contract"),
  duplicate: attachDocument("contract"),
  title: attachDocument("title"),
  time: ({ target }) => ({ closingDate: target }),
  access: (item, deal, round) => ({ accessNote: `Lockbox ${round}` }),
  market: () => ({}),
};

/** `deal` after following `items`. Facts come first, because comps must match the corrected size. */
export function followAdvice(items, deal, round) {
  const isFacts = ({ reason }) => reason === "facts";
  return [...items]
    .sort((first, second) => isFacts(second) - isFacts(first))
    .reduce(
      (fixed, item) => ({
        ...fixed,
        ...FIXES[item.reason](item, fixed, round),
      }),
      deal,
    );
}

const buildReviewerContext = ({ values, ...roundState }) =>
  buildReviewContext({
    ...roundState,
    figures: {
      arv: parseDollars(values.figures.arv),
      repairs: parseDollars(values.figures.repairs),
    },
    report: values.report,
  });

const readReviewerState = (parts, roundState) => ({
  ...roundState,
  values: readReviewValues({ ...roundState, parts }),
});

const applyEdits = (savedParts, edits, roundState) =>
  edits.reduce((parts, edit) => {
    const state = readReviewerState(parts, roundState);
    const changes = REVIEWER_EDITS[edit.type](state, edit);
    return { ...parts, ...buildReviewParts({ ...state, parts }, changes) };
  }, savedParts);

/** Removes the items that show an error, as the reviewer must, and adds free text. */
function prepareForm({ values, context, round }) {
  const { drafts } = readAdviceForm(values.advice, context);
  const removals = drafts
    .filter(({ error }) => error)
    .map(({ item }) => [item.reason, { isIncluded: false }]);
  return {
    ...editAdviceItems(values.advice, Object.fromEntries(removals)),
    text: `The free text of round ${round}.`,
  };
}

/** Returns each rejection as { round, context, values, edits, form, advice, verdicts, events }. */
export function playScenario({ deal: overrides, reviewPolicy, rounds }) {
  const firstDeal = buildDeal(overrides);
  const rejections = [];
  let drafts = [{}, {}];
  let roundState = {
    round: 1,
    review: { carriedFigures: null, carriedReport: null, addressRound: 1 },
    deal: firstDeal,
    reviewPolicy,
    today: TODAY,
    earlierEvents: [],
  };

  for (const { editsByReviewer, deciderIndex, ...wholesaler } of rounds) {
    drafts = drafts.map((parts, index) =>
      applyEdits(parts, editsByReviewer[index], roundState),
    );
    const state = readReviewerState(drafts[deciderIndex], roundState);
    const { values, round } = state;
    const context = buildReviewerContext(state);
    const form = prepareForm({ values, context, round });
    const decision = sendAdvice(form, context);
    const events = appendRound(context, decision);
    const edits = editsByReviewer[deciderIndex];
    rejections.push({
      round,
      context,
      values,
      ...decision,
      edits,
      form,
      events,
    });
    drafts[deciderIndex] = {};

    const followedItems = decision.advice.items.filter(({ reason }) =>
      wholesaler.followedReasons.includes(reason),
    );
    const baseDeal = wholesaler.undoesFixes ? firstDeal : context.deal;
    const arvEstimate = wholesaler.ownArv ?? baseDeal.arvEstimate;
    roundState = {
      round: round + 1,
      review: {
        carriedFigures: context.figures,
        carriedReport: values.report,
        addressRound: 1,
      },
      deal: followAdvice(followedItems, { ...baseDeal, arvEstimate }, round),
      reviewPolicy,
      today: plusDays(context.today, wholesaler.daysToResubmit),
      earlierEvents: events,
    };
  }
  return rejections;
}

import {
  BLANK_REPORT_FORM,
  listStartedReports,
  reportFormSchema,
  reportToForm,
} from "@gablemark/domain";
import { deleteUser } from "../../../functions/accounts/closing.js";
import { followUpDealEvent } from "../../../functions/deals/followUp.js";
import { markRepeatedAddress } from "../../../functions/reviews/sameAddress.js";
import {
  acceptDeal,
  buildMediaKey,
  buildReport,
  createUser,
  getDeal,
  getOwner,
  rejectDeal,
  resubmitDeal,
  REVIEWER_FIGURES,
  submitDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getLastEvent,
  getReview,
  startServer,
} from "../helpers.js";

let server, author, colleague, deal, photoKey, reportForm;

beforeEach(async () => {
  server = startServer();
  author = await createUser(server, "reviewer");
  colleague = await createUser(server, "reviewer");
  deal = await submitDeal(server);
  photoKey = buildMediaKey(author);
  const roof = { system: "roof", rating: 2, cost: 44_000 };
  reportForm = reportToForm(
    buildReport({
      items: [
        { ...roof, notes: "The seller hid a leak.", photoKeys: [photoKey] },
      ],
    }),
  );
});

const callAsColleague = (action, { id }, input) =>
  server.callAction(colleague, `reviews.${action}`, { dealId: id, ...input });

const publishCopy = (target, { report }) =>
  acceptDeal(server, target, {
    reviewer: colleague,
    report: reportFormSchema.parse(report),
  });

const rejectWithReport = () =>
  rejectDeal(server, deal, {
    reviewer: author,
    figures: REVIEWER_FIGURES,
    reportDraft: reportForm,
  });

describe("a started report", () => {
  const recordProgress = () =>
    callAsColleague("recordProgress", deal, { round: 1, systemsDone: 4 });

  const saveDraft = (parts) =>
    server.db
      .doc(`users/${author.uid}/reviewDrafts/${deal.id}`)
      .set({ round: 1, values: JSON.stringify(parts) });

  const copyReport = () =>
    callAsColleague("copyColleagueReport", deal, { reviewerId: author.uid });

  test("shows on the queue row", async () => {
    await recordProgress();

    expect((await getReview(server, deal)).startedReports).toEqual({
      [colleague.uid]: 4,
    });
  });

  test("doesn't show in the next round, even if its progress arrives late", async () => {
    await recordProgress();
    await resubmitDeal(server, await rejectDeal(server, deal), {
      content: { askingPrice: 120_000 },
    });
    await recordProgress();

    expect((await getReview(server, deal)).startedReports).toEqual({});
  });

  test("stops showing when its author is removed", async () => {
    await saveDraft({ report1: reportForm });
    await server.callAction(author, "reviews.recordProgress", {
      dealId: deal.id,
      round: 1,
      systemsDone: 4,
    });

    await deleteUser(server, author.uid);

    expect(listStartedReports(await getReview(server, deal))).toEqual([]);
  });

  test("is copied with its figures and without the unsent advice", async () => {
    await saveDraft({
      report1: reportForm,
      figures1: { arv: "", repairs: "50k" },
      advice1: { text: "Not ready to send." },
    });

    expect(await copyReport()).toEqual({
      figures: { arv: "205,000", repairs: "50k" },
      report: reportForm,
    });
  });

  test("can be published by a colleague, with its author's photos", async () => {
    await saveDraft({ report1: reportForm });

    expect((await publishCopy(deal, await copyReport())).status).toBe("live");
  });

  test("is copied without photos that have not been uploaded", async () => {
    await saveDraft({ report1: reportForm, files: { [photoKey]: false } });

    expect((await copyReport()).report.systems.roof.photoKeys).toEqual([]);
  });

  test("can't be copied before its draft reaches the server", async () => {
    await expectActionError(copyReport(), "report_unavailable");
  });
});

describe("a rejected address that is submitted as a new deal", () => {
  const submitAgain = () => submitDeal(server, { wholesaler: getOwner(deal) });
  const copyReport = (target) =>
    callAsColleague("copyEarlierReport", target, { sourceDealId: deal.id });

  beforeEach(rejectWithReport);

  test("lists the earlier submission with its decision and notes", async () => {
    await callAsColleague("addNote", deal, { text: "The title is clouded." });

    const { submissions } = await callAsColleague(
      "earlierSubmissions",
      await submitAgain(),
    );

    expect(submissions).toMatchObject([
      {
        deal: { id: deal.id, status: "rejected" },
        decisions: [{ action: "reject", round: 1 }],
        notes: [{ text: "The title is clouded." }],
        figures: REVIEWER_FIGURES,
      },
    ]);
  });

  test("is marked on its queue row, but not as an active duplicate", async () => {
    const newDeal = await submitAgain();

    await markRepeatedAddress(server, newDeal);

    expect(await getReview(server, newDeal)).toMatchObject({
      wasSubmittedBefore: true,
      isDuplicate: false,
    });
  });

  test("by the same wholesaler can be published with the whole earlier report", async () => {
    const newDeal = await submitAgain();

    const copy = await copyReport(newDeal);

    expect(copy.report).toEqual(reportForm);
    expect((await publishCopy(newDeal, copy)).status).toBe("live");
  });

  test("by another wholesaler gets only figures, ratings and costs", async () => {
    expect(await copyReport(await submitDeal(server))).toMatchObject({
      figures: { arv: "205,000", repairs: "" },
      report: {
        summary: null,
        systems: {
          roof: { rating: 2, cost: "44,000", notes: "", photoKeys: [] },
        },
      },
    });
  });

  test("gives no report to a deal at another address", async () => {
    const neighbor = await submitDeal(server, {
      content: { address: "420 Alder Street" },
    });

    await expectActionError(copyReport(neighbor), "not_found");
  });
});

test("a rejection's blank report is not copied over a new deal's", async () => {
  await rejectDeal(server, deal, { reportDraft: BLANK_REPORT_FORM });

  const { report } = await callAsColleague(
    "copyEarlierReport",
    await submitDeal(server),
    { sourceDealId: deal.id },
  );

  expect(report).toBeNull();
});

test("a withdrawn deal stops marking a waiting one as a duplicate", async () => {
  const newDeal = await submitDeal(server);
  await markRepeatedAddress(server, newDeal);
  await server.callAction(getOwner(deal), "deals.withdraw", {
    dealId: deal.id,
  });

  await followUpDealEvent(server, deal.id, await getLastEvent(server, deal));

  expect((await getReview(server, newDeal)).isDuplicate).toBe(false);
});

describe("a resubmission", () => {
  async function resubmitAt(address) {
    await resubmitDeal(server, await rejectWithReport(), {
      content: { address },
    });
    return getReview(server, deal);
  }

  test("at another address carries no figures or report", async () => {
    expect(await resubmitAt("7 Oak St")).toMatchObject({
      addressRound: 2,
      carriedFigures: null,
      carriedReport: null,
    });
  });

  test("at another address drops the figures that were published for the first", async () => {
    await acceptDeal(server, deal);
    await server.callAction(getOwner(deal), "deals.revise", {
      dealId: deal.id,
      askingPrice: 100_000,
      occupancy: deal.occupancy,
    });
    const rejected = await rejectDeal(server, await getDeal(server, deal));

    await resubmitDeal(server, rejected, {
      content: {
        address: "7 Oak St",
        askingPrice: 60_000,
        arvEstimate: 120_000,
        repairEstimate: 20_000,
      },
    });

    expect(await getDeal(server, deal)).toMatchObject({
      assessedArv: null,
      totalRepairs: null,
      spread: 40_000,
    });
  });

  test("with another spelling of the address keeps them", async () => {
    expect(await resubmitAt("418 ALDER ST.")).toMatchObject({
      addressRound: 1,
      carriedReport: reportForm,
    });
  });
});

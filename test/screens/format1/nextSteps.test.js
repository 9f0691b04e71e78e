import { renderUpgradedApp, tapControl } from "../../support/app";
import { getDocument, listDocuments } from "../../support/server/documents.js";

/** Opens `path` as `user` and taps each of `controlNames` in turn. */
async function tapThrough(user, path, ...controlNames) {
  const app = await renderUpgradedApp({ user, path });
  for (const name of controlNames) await tapControl(name);
  return app;
}

const getDeal = (app, dealId) => getDocument(app, `deals/${dealId}`);

test.each([
  ["Wes", 2],
  ["Rita", 2],
  ["Dev", 1],
])("the files waiting on %s's device upload", async (user, fileCount) => {
  const { adapters } = await renderUpgradedApp({ user });
  expect(
    adapters.mediaStore.put.mock.calls.map(([, file]) => file.uri),
  ).toEqual(Array(fileCount).fill(expect.stringContaining("waiting-uploads")));
});

describe("a wholesaler", () => {
  test("submits a draft with the photo that was waiting", async () => {
    const app = await tapThrough("Wes", "drafts/new", "Submit");
    const deal = await getDeal(app, "new");
    expect(deal).toMatchObject({ address: "9 Elm St", askingPrice: 135_000 });
    expect(deal.photoKeys).toHaveLength(3);
  });

  test("resubmits a working copy", async () => {
    const app = await tapThrough(
      "Wes",
      "my-deals/rejected",
      "Resubmit",
      "Send to the reviewers",
    );
    expect(await getDeal(app, "rejected")).toMatchObject({
      round: 2,
      askingPrice: 109_750,
    });
  });

  test("withdraws a live deal, which cancels its showing", async () => {
    const app = await tapThrough(
      "Wes",
      "my-deals/live",
      /^Withdraw deal/,
      "Withdraw deal",
    );
    expect(await listDocuments(app, "showings", { status: "booked" })).toEqual(
      [],
    );
  });

  test("submits a copy of a withdrawn deal", async () => {
    const app = await tapThrough(
      "Wes",
      "my-deals/withdrawn",
      /^Copy to a new draft/,
      "Submit",
    );
    expect(
      await listDocuments(app, "deals", {
        address: "90 Oak Ridge",
        status: "submitted",
      }),
    ).toHaveLength(1);
  });
});

describe("a reviewer", () => {
  test("sends advice that was edited and unsent", async () => {
    const app = await tapThrough(
      "Rita",
      "queue/submitted",
      "Reject",
      "Reject with advice",
    );
    expect((await getDeal(app, "submitted")).advice).toMatch(
      /\$109,750.*Thanks for the clear photos!/s,
    );
  });

  test("publishes a drafted report with the photo that was waiting", async () => {
    const app = await tapThrough(
      "Rita",
      "queue/reported/1/report",
      "Accept and publish",
      "Publish to buyers",
    );
    const { items } = await getDocument(app, "damageReports/reported");
    expect(items[0]).toMatchObject({
      cost: 12_000,
      photoKeys: [expect.stringContaining("photo/rita/")],
    });
  });

  test.each([
    ["third-round", 3],
    ["revised", 2],
  ])("accepts the %s deal with its carried report", async (dealId, round) => {
    const app = await tapThrough(
      "Rita",
      `queue/${dealId}/${round}/report`,
      "Accept and publish",
      "Publish to buyers",
    );
    expect(await getDeal(app, dealId)).toMatchObject({
      status: "live",
      totalRepairs: 44_000,
    });
  });

  test("publishes a drafted correction", async () => {
    const app = await tapThrough(
      "Rita",
      "records/live/report",
      "Publish correction",
      "Publish to buyers",
    );
    expect(await getDocument(app, "damageReports/live")).toMatchObject({
      version: 3,
      summary: "Sound structure. The chimney also needs repointing.",
    });
  });

  test("marks a deal under contract as sold", async () => {
    const app = await tapThrough(
      "Rita",
      "records/under-contract",
      "Mark sold",
      "Mark sold",
    );
    expect(await getDeal(app, "under-contract")).toMatchObject({
      status: "sold",
    });
  });

  test("approves an applicant", async () => {
    const app = await tapThrough(
      "Rita",
      "buyers",
      "Approve Pat Lindqvist",
      "Approve this buyer",
    );
    expect(await getDocument(app, "users/pat")).toMatchObject({
      buyerStatus: "approved",
    });
  });
});

describe("a buyer", () => {
  test("sends a drafted application with the document that was waiting", async () => {
    const app = await tapThrough("Dev", "deals", "Apply again", "Apply");
    const application = await getDocument(app, "buyerQualifications/dev");
    expect(application).toMatchObject({
      status: "pending",
      maxPurchase: 300_000,
    });
    expect(application.documentKeys).toHaveLength(2);
  });

  test("cancels a showing, which frees its slot", async () => {
    const app = await tapThrough(
      "Bea",
      "showings",
      "Access and directions",
      "Cancel",
      "Cancel showing",
    );
    expect(await listDocuments(app, "bookedSlots")).toEqual([]);
  });

  test("turns off a saved search's alerts", async () => {
    const app = await tapThrough("Bea", "saved");
    await tapControl("Alerts for Near downtown", "switch");
    expect(await listDocuments(app, "savedCriteria")).toMatchObject([
      { notify: false, maxPrice: 150_000 },
    ]);
  });
});

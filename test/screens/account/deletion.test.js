import {
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { act, screen } from "@testing-library/react-native";
import { eraseDeals } from "../../../functions/accounts/dealErasure.js";
import {
  createUserStorage,
  listStoredUids,
} from "../../../services/StorageService";
import { createMemoryFirestore } from "../../support/app/memoryFirestore";
import { DEAL_IDS } from "../../support/screens/scenario.js";

describe("the only reviewer", () => {
  let confirmDeletion;

  const typeConfirmation = () =>
    fillFields({ "Type DELETE to confirm": "DELETE" });

  beforeEach(async () => {
    confirmDeletion = jest.fn(async () => ({}));
    const { db } = await renderApp({
      user: "Renee",
      path: "profile",
      backendOverrides: (backend) => ({
        call: (name, input) =>
          input?.confirmsLastReviewer
            ? confirmDeletion()
            : backend.call(name, input),
      }),
    });
    await db.doc("users/sam").update({ deletedAt: 1 });
    await tapControl(/^Delete account/);
    await typeConfirmation();
    await tapControl("Delete my account");
  });

  test("is warned, and a second tap alone deletes nothing", () => {
    expect(screen.getByText(/You’re the only reviewer/)).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Delete anyway" }),
    ).toBeDisabled();
  });

  test("can delete after confirming again", async () => {
    await typeConfirmation();
    await tapControl("Delete anyway");

    expect(confirmDeletion).toHaveBeenCalledTimes(1);
  });
});

test("a signed-out device erases a deleted account's drafts and keeps a suspended one's", async () => {
  const db = createMemoryFirestore([
    ["users/deleted", { deletedAt: 1 }],
    ["users/suspended", { deletedAt: null, suspendedAt: 1 }],
  ]);
  for (const uid of ["deleted", "suspended"])
    await createUserStorage(uid).write("draft/1", { id: "1" });

  await renderApp({ db });

  expect(await listStoredUids()).toEqual(["suspended"]);
});

test.each([
  `records/${DEAL_IDS.live}`,
  `records/${DEAL_IDS.rejected}`,
  `queue/${DEAL_IDS.submitted}`,
])("%s opens after its wholesaler's photos are erased", async (path) => {
  const { db, backend } = await renderApp({ user: "Renee", path });
  const { wholesalerId } = await backend.read(`deals/${path.split("/")[1]}`);

  await act(() => eraseDeals({ db }, wholesalerId, () => true));
  await waitUntilSettled();

  expect(screen.getByText(/The photos were erased/)).toBeOnTheScreen();
});

import { renderApp, tapControl, waitUntilSettled } from "../../support/app";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const ADVICE_LINK = `open?kind=deal_rejected&dealId=${DEAL_IDS.rejected}&notificationId=advice-1`;

test.each([
  ["Dana", ADVICE_LINK, /2750 Hollin Gate Rd/],
  [
    "Renee",
    `open?kind=review_due&dealId=${DEAL_IDS.submitted}`,
    /412 Alder Row/,
  ],
  [
    "Jordan",
    "open?kind=showing_booked&showingId=:showingId",
    /1186 Marlowe St/,
  ],
])(
  "%s's link %s opens its subject above the tabs",
  async (user, path, text) => {
    await renderApp({ user, path });
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

    await tapControl("Back");

    expect(screen.getByRole("tab", { name: /Profile/ })).toBeOnTheScreen();
  },
);

test("a link to a tab opens that tab", async () => {
  await renderApp({ user: "Caleb", path: "open?kind=qualification_decided" });

  expect(screen.getByRole("button", { name: "Apply again" })).toBeOnTheScreen();
});

test("a link tapped while signed out opens after sign-in", async () => {
  let signIn;
  Linking.addEventListener.mockClear();
  await renderApp({
    user: "Dana",
    backendOverrides: (backend) => ({
      watchIdentity(listener) {
        signIn = () => backend.watchIdentity(listener);
        listener(null);
        return () => {};
      },
    }),
  });
  for (const [, handleUrl] of Linking.addEventListener.mock.calls)
    act(() => handleUrl({ url: `gablemark://${ADVICE_LINK}` }));

  act(() => void signIn());
  await waitUntilSettled();

  expect(
    screen.getByRole("button", { name: /See the math/ }),
  ).toBeOnTheScreen();
});

test("the link that launched the app does not open again after a second sign-in", async () => {
  let signIn;
  const { backend } = await renderApp({
    user: "Dana",
    path: ADVICE_LINK,
    backendOverrides: ({ watchIdentity }) => ({
      watchIdentity(listener) {
        signIn = () => watchIdentity(listener);
        return signIn();
      },
    }),
  });
  await act(backend.signOut);

  act(() => void signIn());
  await waitUntilSettled();

  expect(screen.getByRole("tab", { name: /Deals/ })).toBeSelected();
});

test("a link marks its notification as read", async () => {
  const { backend } = await renderApp({ user: "Dana", path: ADVICE_LINK });

  expect((await backend.read("notifications/advice-1")).read).toBe(true);
});

test("a link whose notification has expired opens without an error", async () => {
  const update = jest.fn().mockRejectedValue({ code: "permission-denied" });

  await renderApp({
    user: "Dana",
    path: ADVICE_LINK,
    backendOverrides: () => ({ update }),
  });

  expect(update).toHaveBeenCalledWith("notifications/advice-1", { read: true });
  expect(screen.queryByText(/isn’t allowed/)).toBeNull();
});

test.each([
  ["Jordan", ADVICE_LINK],
  ["Priya", `open?kind=new_match&dealId=${DEAL_IDS.live}`],
  ["Dana", "open?kind=constructor"],
  ["Dana", "open"],
])("%s is told that %s can't be opened", async (user, path) => {
  await renderApp({ user, path });

  expect(screen.getByText(/can’t open that link/)).toBeOnTheScreen();
});

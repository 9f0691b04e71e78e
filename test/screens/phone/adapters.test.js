import {
  getOpenModals,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { act, render, screen } from "@testing-library/react-native";
import App from "../../../App";
import { DEAL_IDS } from "../../support/screens/scenario.js";

test("a build with missing settings names each one at start", async () => {
  render(
    <App
      adapters={null}
      missingSettings={["EXPO_PUBLIC_MAPBOX_TOKEN", "EXPO_PUBLIC_TERMS_URL"]}
    />,
  );
  await waitUntilSettled();

  expect(
    screen.getByText(/EXPO_PUBLIC_MAPBOX_TOKEN\s+EXPO_PUBLIC_TERMS_URL/),
  ).toBeOnTheScreen();
});

test("a build without a MediaStore says so in place of the photo buttons", async () => {
  await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.rejected}/edit?field=photos`,
    adapters: { mediaStore: null },
  });

  expect(screen.getByText(/has no file storage/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Choose from library")).toBeNull();
});

describe("opening a push", () => {
  const PUSH = { kind: "deal_rejected", dealId: DEAL_IDS.rejected };

  test("that launched the app shows its deal", async () => {
    function onOpen(listener) {
      listener(PUSH);
      return () => {};
    }
    await renderApp({
      user: "Dana",
      adapters: {
        pushSender: {
          getPermission: async () => "denied",
          register: async () => null,
          unregister: async () => {},
          onOpen,
        },
      },
    });

    expect(screen.getByText("Reviewer’s advice")).toBeOnTheScreen();
  });

  test("hides a sheet that would cover its deal", async () => {
    const { adapters } = await renderApp({ user: "Dana", path: "profile" });
    await tapControl("Edit name or phone");
    expect(getOpenModals()).toHaveLength(1);
    const [openPush] = adapters.pushSender.onOpen.mock.lastCall;
    act(() => openPush(PUSH));
    await waitUntilSettled();

    expect(getOpenModals()).toHaveLength(0);
  });
});

describe("My Deals, with a draft listed and no deals received,", () => {
  /** Passes the first subscription to the wholesaler's deals to `watchOnce`. */
  function renderMyDeals(watchOnce) {
    function overrideWatch({ watch }) {
      const watchDeals = jest.fn(watch).mockImplementationOnce(watchOnce);
      return {
        watch: (source, ...callbacks) =>
          source.collection === "deals"
            ? watchDeals(source, ...callbacks)
            : watch(source, ...callbacks),
      };
    }
    return renderApp({
      user: "Dana",
      path: "my-deals",
      backendOverrides: overrideWatch,
    });
  }

  const watchWithoutResponse = () => () => {};

  test("shows a skeleton while it waits", async () => {
    await renderMyDeals(watchWithoutResponse);

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("asks for a connection while offline", async () => {
    const { setOnline } = await renderMyDeals(watchWithoutResponse);
    await setOnline(false);

    expect(screen.getByText("This needs a connection")).toBeOnTheScreen();
  });

  test("loads on Try again after an error", async () => {
    await renderMyDeals((source, onData, onError) => {
      onError({ code: "unavailable" });
      return () => {};
    });
    await tapControl("Try again");

    expect(screen.getByText("1186 Marlowe St")).toBeOnTheScreen();
  });
});

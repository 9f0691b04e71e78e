import {
  createConnectionError,
  fillFields,
  getOpenModals,
  getTopLayer,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  Animated,
  DeviceEventEmitter,
  FlatList,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
} from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const REVIEW_SCREEN = { user: "Renee", path: `queue/${DEAL_IDS.submitted}` };
const PROFILE_SCREEN = { user: "Owen", path: "profile" };
const NEW_DEAL_SCREEN = { user: "Owen", path: "drafts/new-deal" };

beforeAll(() => {
  // The library's mock provides these metrics to every consumer.
  initialWindowMetrics.insets = INSETS;
});

/** The values of one style property on `element` and each of its ancestors. */
function getAncestorStyles(element, property) {
  if (!element) return [];
  return [
    StyleSheet.flatten(element.props.style)?.[property],
    ...getAncestorStyles(element.parent, property),
  ];
}

async function emitDeviceEvent(name, payload) {
  act(() => DeviceEventEmitter.emit(name, payload));
  await waitUntilSettled();
}

describe("safe areas", () => {
  test("the header and the footer clear the system bars", async () => {
    await renderApp(NEW_DEAL_SCREEN);

    expect(
      getAncestorStyles(screen.getByLabelText("Back"), "paddingTop"),
    ).toContain(INSETS.top);
    expect(
      getAncestorStyles(screen.getByText("Continue"), "paddingBottom"),
    ).toContain(INSETS.bottom);
  });

  test("the tab bar clears the home bar", async () => {
    await renderApp(PROFILE_SCREEN);
    const tab = screen.getByRole("tab", { name: "Profile" });

    expect(getAncestorStyles(tab, "paddingBottom")).toContain(INSETS.bottom);
  });

  test("a sheet clears the home bar", async () => {
    await renderApp(PROFILE_SCREEN);
    await tapControl("Edit name or phone");

    expect(
      getAncestorStyles(screen.getByText("Save"), "paddingBottom"),
    ).toContain(INSETS.bottom);
  });
});

describe("the keyboard", () => {
  const SCREEN_HEIGHT = 844;
  const KEYBOARD_HEIGHT = 336;

  /** Lays out the topmost KeyboardAvoidingView, opens the keyboard and returns the view. */
  async function openKeyboard() {
    const view = getTopLayer()
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .at(-1)
      .findByType("View");
    fireEvent(view, "layout", {
      persist() {},
      nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
    });
    await emitDeviceEvent(
      Platform.select({ ios: "keyboardWillShow", android: "keyboardDidShow" }),
      {
        endCoordinates: {
          screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT,
          height: KEYBOARD_HEIGHT,
        },
      },
    );
    return view;
  }

  test("lifts a screen's footer to its top edge", async () => {
    await renderApp(NEW_DEAL_SCREEN);

    expect(await openKeyboard()).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });

  test("lifts a sheet to its top edge", async () => {
    await renderApp(PROFILE_SCREEN);
    await tapControl("Edit name or phone");

    expect(await openKeyboard()).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });

  test.each([
    [{ path: "sign-in" }, { Email: "email" }],
    [{ path: "sign-in/a%40example.com" }, { "Six-digit code": "numeric" }],
    [{ user: "Noah", path: "join/buyer" }, { Phone: "tel" }],
    [NEW_DEAL_SCREEN, { "ZIP code": "numeric" }],
    [
      { user: "Dana", path: `my-deals/${DEAL_IDS.rejected}/edit?field=beds` },
      { Beds: "numeric", Baths: "decimal", "Year built": "numeric" },
    ],
    [REVIEW_SCREEN, { "Your repairs": "numeric" }],
  ])("at %j has the keypads %j", async (location, inputModes) => {
    await renderApp(location);

    for (const [label, inputMode] of Object.entries(inputModes)) {
      expect(screen.getByLabelText(label)).toHaveProp("inputMode", inputMode);
    }
  });
});

describe("a sheet's close request, which Android's back button sends,", () => {
  async function requestClose() {
    fireEvent(getOpenModals().at(-1), "requestClose");
    await waitUntilSettled();
  }

  beforeEach(async () => {
    await renderApp(PROFILE_SCREEN);
    await tapControl("Edit name or phone");
  });

  test("closes an unedited form", async () => {
    await requestClose();

    expect(getOpenModals()).toHaveLength(0);
  });

  test("keeps edited text when the user chooses Keep editing", async () => {
    await fillFields({ "Full name": "Owen Banks" });
    await requestClose();
    await tapControl("Keep editing");

    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Owen Banks");
  });

  test("closes an edited form when the user chooses Discard", async () => {
    await fillFields({ "Full name": "Owen Banks" });
    await requestClose();
    await tapControl("Discard");

    expect(getOpenModals()).toHaveLength(0);
  });
});

if (Platform.OS === "android") {
  describe("on Android", () => {
    test("the back button leaves a linked screen for the first tab", async () => {
      await renderApp(REVIEW_SCREEN);
      await emitDeviceEvent("hardwareBackPress");

      expect(screen.getByText("Review Queue")).toBeOnTheScreen();
    });

    test("the back button goes back one step in the Deal Form", async () => {
      await renderApp(NEW_DEAL_SCREEN);
      await tapControl("Continue");
      expect(screen.getByText("What is it?")).toBeOnTheScreen();
      await emitDeviceEvent("hardwareBackPress");

      expect(screen.getByText("Where is it?")).toBeOnTheScreen();
    });

    test("a list keeps off-screen rows attached, so their sheets stay open", async () => {
      await renderApp({ user: "Renee", path: "buyers" });

      expect(
        screen.UNSAFE_getByType(FlatList).props.removeClippedSubviews,
      ).toBe(false);
    });
  });
}

test("pull to refresh reloads a live deal's activity", async () => {
  const { getCallInputs } = await renderApp({
    user: "Marcus",
    path: `my-deals/${DEAL_IDS.live}`,
  });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await waitUntilSettled();

  expect(getCallInputs("deals.activity")).toHaveLength(2);
});

describe("accessibility settings", () => {
  afterEach(() =>
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false),
  );

  test.each([
    { isMotionReduced: false, expectedSpringCount: 1 },
    { isMotionReduced: true, expectedSpringCount: 0 },
  ])(
    "with reduced motion $isMotionReduced, opening a sheet starts $expectedSpringCount springs",
    async ({ isMotionReduced, expectedSpringCount }) => {
      AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(
        isMotionReduced,
      );
      await renderApp(PROFILE_SCREEN);
      const spring = jest.spyOn(Animated, "spring").mockClear();
      await tapControl("Edit name or phone");

      expect(spring).toHaveBeenCalledTimes(expectedSpringCount);
    },
  );

  test("every visible text and field scales with the system font, to at least 140%", async () => {
    await renderApp(REVIEW_SCREEN);
    const elements = [
      ...screen.getAllByText(/\w/),
      ...screen.UNSAFE_getAllByType("TextInput"),
    ];
    const unscaledElements = elements.filter(
      ({ props }) =>
        props.allowFontScaling === false || props.maxFontSizeMultiplier < 1.4,
    );

    expect(unscaledElements.map(({ props }) => props.children)).toEqual([]);
  });

  test("a screen reader announces a failed request", async () => {
    await renderApp({
      path: "sign-in",
      backendOverrides: () => ({
        call: () => Promise.reject(createConnectionError()),
      }),
    });
    await fillFields({ Email: "noah@example.com" });
    await tapControl("Send code");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining("We couldn’t reach Gablemark."),
    );
  });
});

import { act, screen } from "@testing-library/react-native";
import {
  createConnectionError,
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import {
  advanceSeconds,
  delayRequests,
  dropFirstResponse,
} from "../offline/support/network";

const EMPTY_PATH = `messages/${DEAL_IDS.submitted}`;

async function sendText(text) {
  await fillFields({ Message: text });
  await tapControl("Send");
}

test.each(["Dana", "Renee"])(
  "%s sends the same text twice as two messages",
  async (user) => {
    await renderApp({ user, path: EMPTY_PATH });
    await sendText("Any news?");
    await sendText("Any news?");
    expect(screen.getAllByTestId("message")).toHaveLength(2);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  },
);

test("a topic goes with the first message only", async () => {
  const { getCallInputs } = await renderApp({
    user: "Renee",
    path: `${EMPTY_PATH}?topic=Lead%20paint`,
  });
  await sendText("Was it tested?");
  await sendText("Thanks.");
  expect(getCallInputs("deals.sendMessage")).toMatchObject([
    { topic: "Lead paint" },
    { topic: null },
  ]);
});

test("an empty message is not sent", async () => {
  await renderApp({ user: "Dana", path: EMPTY_PATH });
  await sendText("  ");
  expect(
    screen.getByText("Write a message or attach a file first."),
  ).toBeOnTheScreen();
});

test("unsent text is still there after leaving", async () => {
  await renderApp({ user: "Renee", path: `records/${DEAL_IDS.live}` });
  await tapControl(/Ask the wholesaler/);
  await fillFields({ Message: "Half a thought" });
  await tapControl("Back");
  await tapControl(/Ask the wholesaler/);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
});

test("a message that arrives after Back, with no reply, leaves the composer", async () => {
  const action = "deals.sendMessage";
  await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.submitted}`,
    backendOverrides: (backend) =>
      dropFirstResponse(action)(delayRequests(action, 3)(backend)),
  });
  await tapControl(/Ask a reviewer/);
  await sendText("Would 235k work?");
  await tapControl("Back");
  await advanceSeconds(2);
  await tapControl(/^Messages/);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

describe("a message whose reply is lost", () => {
  beforeEach(async () => {
    await renderApp({
      user: "Dana",
      path: EMPTY_PATH,
      backendOverrides: (backend) => ({
        async call(name, ...args) {
          const result = await backend.call(name, ...args);
          if (name === "deals.sendMessage") throw createConnectionError();
          return result;
        },
      }),
    });
    await sendText("Any news?");
  });

  test("counts as sent", () => {
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
    expect(screen.queryByText(/couldn’t reach/)).toBeNull();
  });

  test("doesn't stop the same text from being sent later", async () => {
    await sendText("Any news?");
    expect(screen.getAllByTestId("message")).toHaveLength(2);
  });
});

test("a draft that another device sends leaves the composer", async () => {
  const { backend } = await renderApp({ user: "Dana", path: EMPTY_PATH });
  await fillFields({ Message: "Any news? " });
  await act(() =>
    backend.call("deals.sendMessage", {
      dealId: DEAL_IDS.submitted,
      text: "Any news?",
    }),
  );
  await waitUntilSettled();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("Send is disabled offline", async () => {
  const { setOnline } = await renderApp({ user: "Dana", path: EMPTY_PATH });
  await setOnline(false);
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("reading a message from the inbox clears its mark on My Deals", async () => {
  await renderApp({ user: "Dana", path: "my-deals" });
  expect(screen.getByText("1 new message")).toBeOnTheScreen();
  await tapControl(/^Inbox/);
  await tapControl(/You have a new message/);
  await tapControl("Back");
  await tapControl("Back");
  expect(screen.getByText("88 Quarry Bend")).toBeOnTheScreen();
  expect(screen.queryByText("1 new message")).toBeNull();
});

test("a reviewer dismisses a message that needs no answer", async () => {
  await renderApp({ user: "Renee", path: `messages/${DEAL_IDS.resubmitted}` });
  await tapControl("No answer needed");
  expect(screen.queryByText("Unanswered")).toBeNull();
});

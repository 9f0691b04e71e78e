import { fireEventAsync, render, screen } from "@testing-library/react-native";
import PhoneRoot from "../../dev/app/PhoneRoot";
import App from "../../App";
import { createDemoSession } from "../../dev/app/demoSession";
import { DEMO_ACCOUNTS } from "../../dev/demoAccounts";

jest.mock("../../App", () => jest.fn(() => null));
jest.mock("expo-constants", () => ({
  expoConfig: { hostUri: "localhost:8081" },
}));
jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("../../dev/app/demoSession", () => {
  const session = {
    watchEmail: () => () => {},
    signInAs: jest.fn(),
    latestMail: async () => [
      {
        id: "1",
        to: "new@example.com",
        subject: "Your Gablemark code",
        text: "Enter 204816 in the app.",
        sentAt: 0,
      },
    ],
  };
  return { createDemoSession: () => session };
});

const { signInAs } = createDemoSession();
const account = DEMO_ACCOUNTS.find(({ featured }) => featured);

async function chooseAccount() {
  render(<PhoneRoot />);
  await fireEventAsync.press(
    screen.getByLabelText("Open demo accounts and mail"),
  );
  await screen.findByText("204816");
  await fireEventAsync.press(screen.getByText(account.name));
}

test("the app gets every adapter, aimed at the computer that served it", () => {
  render(<PhoneRoot />);
  const { adapters } = App.mock.lastCall[0];
  expect(Object.keys(adapters).sort()).toEqual([
    "DateTimePicker",
    "MapView",
    "appVersion",
    "calendar",
    "device",
    "errorReporter",
    "firebase",
    "links",
    "mediaStore",
    "pushSender",
    "secureStore",
    "sharePdf",
    "watchConnectivity",
  ]);
  expect(adapters.firebase.auth.emulatorConfig).toMatchObject({
    host: "localhost",
    port: 9099,
  });
});

test("a demo account signs in with one tap, and the panel closes", async () => {
  await chooseAccount();
  expect(signInAs).toHaveBeenCalledWith(account.email);
  expect(screen.queryByText(account.name)).not.toBeOnTheScreen();
});

test("a failed sign-in says why", async () => {
  signInAs.mockRejectedValueOnce(new Error("Too many tries."));
  await chooseAccount();
  expect(await screen.findByRole("alert")).toHaveTextContent(/Too many tries/);
});

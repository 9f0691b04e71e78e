import {
  createConnectionError,
  fillFields,
  renderApp,
  tapControl,
} from "../../support/app";
import { screen } from "@testing-library/react-native";

const EMAIL = "dana@example.com";

/** `actions` maps action names to the functions that answer them. */
async function enterEmail(actions = {}) {
  const signIn = jest.fn();
  const app = await renderApp({
    path: "sign-in",
    backendOverrides: (backend) => ({
      signIn,
      call: (name, ...args) =>
        name in actions ? actions[name](...args) : backend.call(name, ...args),
    }),
  });
  await fillFields({ Email: EMAIL });
  return { ...app, signIn };
}

const refuseRequests = (reason) => ({
  "accounts.requestCode": () => Promise.reject({ details: { reason } }),
});

test("a mailed code is announced as sent", async () => {
  await enterEmail({ "accounts.requestCode": async () => ({}) });

  await tapControl("Send code");

  expect(screen.getByText(/the code we sent to/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /new code in/ })).toBeDisabled();
});

test("“I have a code” opens the code boxes without sending one", async () => {
  const { getCallInputs } = await enterEmail();

  await tapControl("I have a code");

  expect(getCallInputs("accounts.requestCode")).toEqual([]);
  expect(screen.queryByText(/we sent/i)).toBeNull();
  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
});

test("a request that came too soon opens the code boxes and claims no send", async () => {
  await enterEmail(refuseRequests("code_too_soon"));

  await tapControl("Send code");

  expect(screen.getByText("Enter your code")).toBeOnTheScreen();
  expect(screen.queryByText(/we sent/i)).toBeNull();
});

test("a failed mail stays on the address", async () => {
  await enterEmail(refuseRequests("mail_failed"));

  await tapControl("Send code");

  expect(screen.getByText(/couldn’t send the email/)).toBeOnTheScreen();
});

test("after a lost reply, Continue repeats the same request and signs in", async () => {
  const verifyCode = jest
    .fn(async () => ({ token: "token-1" }))
    .mockRejectedValueOnce(createConnectionError());
  const { signIn } = await enterEmail({ "accounts.verifyCode": verifyCode });
  await tapControl("I have a code");
  await fillFields({ "Six-digit code": "204816" });

  await tapControl("Continue");

  const [first, second] = verifyCode.mock.calls;
  expect(first).toEqual([{ email: EMAIL, code: "204816" }, expect.any(String)]);
  expect(second).toEqual(first);
  expect(signIn).toHaveBeenCalledWith("token-1");
});

test("a second sign-in does not repeat the request of the first", async () => {
  const verifyCode = jest.fn(async () => ({ token: "token-1" }));
  for (let count = 0; count < 2; count++) {
    await enterEmail({ "accounts.verifyCode": verifyCode });
    await tapControl("I have a code");
    await fillFields({ "Six-digit code": "204816" });
    screen.unmount();
  }

  const requestIds = verifyCode.mock.calls.map(([, requestId]) => requestId);
  expect(new Set(requestIds).size).toBe(2);
});

import { TimeoutError } from "p-timeout";
import { DAY, HOUR, MINUTE } from "@gablemark/domain";
import { signInCodeIn } from "../../../dev/standInClient.js";
import { createId, listDocuments } from "../../support/server/index.js";
import { expectActionError, getOutcome } from "../helpers.js";
import {
  buildWrongCodes,
  enterWrongCodes,
  requestCode,
  setUpServer,
  signIn,
  verifyCode,
} from "./helpers.js";

jest.mock("firebase-functions/logger");

const server = setUpServer();
let email;

beforeEach(() => {
  email = `${createId("user")}@example.com`;
  server.advanceClock(DAY);
});

afterEach(() => jest.restoreAllMocks());

/** Requests one code a minute and enters each entry's number of wrong ones. Returns the last code. */
async function requestCodes(wrongAttemptCounts) {
  let code;
  for (const count of wrongAttemptCounts) {
    code = await requestCode(server, email);
    await enterWrongCodes(server, email, code, count);
    server.advanceClock(MINUTE);
  }
  return code;
}

const requestUnansweredCodes = (count) => requestCodes(Array(count).fill(0));

describe("the minute between codes", () => {
  test("refuses an earlier request", async () => {
    await requestCode(server, email);
    server.advanceClock(MINUTE - 1);
    await expectActionError(requestCode(server, email), "code_too_soon");
  });

  test("applies to every spelling of the address", async () => {
    await requestCode(server, email);
    await expectActionError(
      requestCode(server, ` ${email.toUpperCase()}`),
      "code_too_soon",
    );
  });

  test("lets one of three parallel requests through", async () => {
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(requestCode(server, email))),
    );
    expect(outcomes.filter((outcome) => outcome === "ok")).toHaveLength(1);
  });

  test("does not apply once the code was used", async () => {
    await signIn(server, email);
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });
});

describe("five attempts per code", () => {
  test("the fifth can succeed", async () => {
    const code = await requestCodes([4]);
    expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
  });

  test("the sixth is refused even when it is correct", async () => {
    const code = await requestCodes([5]);
    await expectActionError(verifyCode(server, email, code), "code_expired");
  });

  test("parallel guesses get no extra attempts", async () => {
    const wrongCodes = buildWrongCodes(await requestCode(server, email), 8);
    const guessCode = (code) => getOutcome(verifyCode(server, email, code));
    const outcomes = await Promise.all(wrongCodes.map(guessCode));
    // A guess refused as "busy" was never compared, so use up what is left.
    for (const code of wrongCodes) outcomes.push(await guessCode(code));
    expect(outcomes.filter((outcome) => outcome === "code_wrong")).toHaveLength(
      5,
    );
  });
});

describe("fifteen wrong attempts a day", () => {
  test("refuses a further code", async () => {
    await requestCodes([5, 5, 5]);
    await expectActionError(requestCode(server, email), "code_limit");
  });

  test("refuses a code that has attempts left", async () => {
    const code = await requestCodes([5, 5, 4, 1]);
    await expectActionError(verifyCode(server, email, code), "code_limit");
  });

  test("is not reset by a successful sign-in", async () => {
    await verifyCode(server, email, await requestCodes([5, 5, 4]));
    await requestCodes([1]);
    await expectActionError(requestCode(server, email), "code_limit");
  });

  test("resets the next day", async () => {
    await requestCodes([5, 5, 5]);
    server.advanceClock(DAY);
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });
});

describe("ten unanswered codes a day", () => {
  test("refuses the eleventh", async () => {
    await requestUnansweredCodes(10);
    await expectActionError(requestCode(server, email), "code_limit");
  });

  test("resets when a code is used", async () => {
    await verifyCode(server, email, await requestUnansweredCodes(10));
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });

  test("resets the next day", async () => {
    await requestUnansweredCodes(10);
    server.advanceClock(DAY);
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });
});

describe("2,000 codes an hour across all addresses", () => {
  beforeEach(async () => {
    const hour = Math.floor(server.now / HOUR);
    await server.db.doc(`mailTallies/${hour}`).set({ sent: 1_999 });
    await requestCode(server, `last-${email}`);
  });

  test("refuses the next", () =>
    expectActionError(requestCode(server, email), "mail_busy"));

  test("resets the next hour", async () => {
    server.advanceClock(HOUR);
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });
});

describe("a failed mail", () => {
  /** Runs `onSend` with the mail while the server waits for the mailer, then fails it. */
  function requestFailingCode(onSend) {
    jest.spyOn(server.mailer, "send").mockImplementationOnce(async (mail) => {
      await onSend?.(mail);
      throw new Error("SMTP timeout");
    });
    return expectActionError(requestCode(server, email), "mail_failed");
  }

  test("counts toward none of the address's limits", async () => {
    for (let count = 0; count < 10; count++) await requestFailingCode();
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });

  test("counts toward neither hourly limit", async () => {
    await requestFailingCode();
    const counters = await listDocuments(server, "mailTallies");
    expect(counters.slice(-2)).toMatchObject([{ sent: 0 }, { sent: 0 }]);
  });

  test("leaves the previous code working", async () => {
    const code = await requestUnansweredCodes(1);
    await requestFailingCode();
    expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
  });

  test("invalidates its code", async () => {
    const onSend = jest.fn();
    await requestFailingCode(onSend);
    const code = signInCodeIn(onSend.mock.lastCall[0]);
    await expectActionError(verifyCode(server, email, code), "code_expired");
  });

  test("keeps a newer code that was sent while it was pending", async () => {
    let newerCode;
    await requestFailingCode(async () => {
      server.advanceClock(MINUTE);
      newerCode = await requestCode(server, email);
    });
    expect(await getOutcome(verifyCode(server, email, newerCode))).toBe("ok");
  });
});

test("a code whose mail is not confirmed in time still works", async () => {
  const send = jest
    .spyOn(server.mailer, "send")
    .mockRejectedValueOnce(new TimeoutError());
  await expectActionError(requestCode(server, email), "mail_slow");
  const code = signInCodeIn(send.mock.lastCall[0]);
  expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
});

test("a code that arrived still works after an unconfirmed resend", async () => {
  const code = await requestUnansweredCodes(1);
  jest.spyOn(server.mailer, "send").mockRejectedValueOnce(new TimeoutError());
  await expectActionError(requestCode(server, email), "mail_slow");
  expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
});

test.each([
  [
    "mail_failed",
    { command: "RCPT TO", responseCode: 550, response: "550 No such user" },
  ],
  ["mail_slow", new TimeoutError()],
])(
  "a code that ends in %s counts for its client and not for everyone",
  async (reason, error) => {
    jest.spyOn(server.mailer, "send").mockRejectedValueOnce(error);
    await expectActionError(requestCode(server, email), reason);
    const counters = await listDocuments(server, "mailTallies");
    expect(counters.slice(-2)).toMatchObject([{ sent: 0 }, { sent: 1 }]);
  },
);

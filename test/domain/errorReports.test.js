import { summarizeError } from "../../functions/domain/index.js";

test("a Hermes stack becomes function names and positions", () => {
  const error = new TypeError("Cannot read property 'label' of undefined");
  error.stack = [
    `TypeError: ${error.message}`,
    "    at DealRow (address at /var/Application/1F2E/main.jsbundle:1:52310)",
    "    at map (native)",
    "    at /Users/dana/app/index.js:12:5",
  ].join("\n");
  expect(summarizeError(error)).toEqual({
    name: "TypeError",
    code: null,
    frames: ["DealRow:1:52310", "anonymous:12:5"],
  });
});

test("no part of the message is included, even one shaped like a frame", () => {
  const error = new Error("dana@example.com\n at Dana (home:614:5550142)");
  expect(JSON.stringify(summarizeError(error))).not.toMatch(/dana|5550142/i);
});

test.each([undefined, null, "dana@example.com", { code: "dana@example.com" }])(
  "the thrown value %j gives an empty summary",
  (thrownValue) => {
    expect(summarizeError(thrownValue)).toEqual({
      name: null,
      code: null,
      frames: [],
    });
  },
);

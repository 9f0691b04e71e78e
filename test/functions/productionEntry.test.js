import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { getApp } from "firebase-admin/app";
import { declaredParams } from "firebase-functions/params";
import { sum } from "@gablemark/domain";
import { createFunctions } from "../../functions/createFunctions.js";
import * as deployedFunctions from "../../functions/index.js";
import { MAIL_QUEUES } from "../../functions/lib/mailer.js";
import * as adapters from "../../functions/operatorAdapters.js";

jest.mock("../../functions/operatorAdapters.js", () => {
  // An operator's adapter may do this at the top level.
  require("firebase-admin/firestore").getFirestore();
  return { createMediaStore: jest.fn(), createPushSender: jest.fn() };
});

const MAIL_QUEUE_BY_FUNCTION = {
  accounts: MAIL_QUEUES.codes,
  deliverNotification: MAIL_QUEUES.notifications,
  deliverAlert: MAIL_QUEUES.alerts,
};

// `__endpoint` is the manifest entry that a deploy reads.
const endpoints = Object.fromEntries(
  Object.entries(deployedFunctions).map(([name, { __endpoint }]) => [
    name,
    __endpoint,
  ]),
);

test("Node loads the entry without any setting, and it exports every function", () => {
  const output = execFileSync(
    process.execPath,
    [
      "--input-type=module",
      "--eval",
      'console.log(JSON.stringify(Object.keys(await import("./functions/index.js"))))',
    ],
    {
      env: { GCLOUD_PROJECT: "demo-entry", METADATA_SERVER_DETECTION: "none" },
    },
  );

  expect(JSON.parse(output)).toEqual(Object.keys(createFunctions({})).sort());
});

test.each(Object.keys(endpoints))("%s caps its instances", (name) => {
  expect(endpoints[name].maxInstances).toBeLessThanOrEqual(10);
});

test("all instances together open at most ten SMTP connections", () => {
  const counts = Object.entries(MAIL_QUEUE_BY_FUNCTION).map(
    ([name, queue]) => endpoints[name].maxInstances * queue.maxConnections,
  );

  expect(sum(counts)).toBeLessThanOrEqual(10);
});

test.each(["deliverNotification", "deliverAlert"])(
  "%s outlasts a mail's wait and its send",
  (name) => {
    expect(endpoints[name].timeoutSeconds * 1000).toBeGreaterThan(
      2 * MAIL_QUEUE_BY_FUNCTION[name].timeoutMs,
    );
  },
);

test("each server adapter is handed the initialized Firebase app", () => {
  expect(adapters.createMediaStore).toHaveBeenCalledWith(getApp());
  expect(adapters.createPushSender).toHaveBeenCalledWith(getApp());
});

test("functions/.env.example names every setting", () => {
  const example = readFileSync("functions/.env.example", "utf8");
  const names = declaredParams.map(({ name }) => name);

  expect(names).toContain("SMTP_HOST");
  expect(names.filter((name) => !example.includes(name))).toEqual([]);
});

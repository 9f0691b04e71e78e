import { reportToForm } from "@gablemark/domain";
import {
  buildReport,
  rejectDeal,
  submitDeal,
} from "../../support/server/index.js";
import { setUpServer } from "../accounts/helpers.js";
import { getOutcome } from "../helpers.js";

const server = setUpServer();

/** An unfinished report with `text` in every text field. */
function buildReportDraft(text) {
  const draft = reportToForm(buildReport());
  for (const system of Object.values(draft.systems)) {
    Object.assign(system, { cost: text, notes: text });
  }
  return { ...draft, summary: text, asIsValue: text, assessedArv: text };
}

test.each([
  ["the maximum of three-byte characters", "ok", "漢".repeat(10_000)],
  ["one character over the maximum", "invalid_input", "漢".repeat(10_001)],
  ["a lone surrogate", "ok", "\ud800"],
])(
  "rejecting with %s in every report field gives %s",
  async (description, expected, text) => {
    const request = rejectDeal(server, await submitDeal(server), {
      reportDraft: buildReportDraft(text),
    });
    expect(await getOutcome(request)).toBe(expected);
  },
);

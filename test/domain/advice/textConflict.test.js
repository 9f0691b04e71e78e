import { buildContext, resolveDraft } from "../fixtures.js";

const context = buildContext();

describe("typed text against a target of $109,750", () => {
  const getProblem = (text) => resolveDraft("price", context, { text }).problem;

  test.each([
    "Come down to $109,750.",
    "From $135,000, come down to 109.75k.",
    "Come down to 109750 please.",
    "The price is too high for 1,400 sq ft.",
    "The price is too high for the 43211 area.",
  ])("%j agrees", (text) => {
    expect(getProblem(text)).toBeNull();
  });

  test.each([
    "Come down to $110,000.",
    "Come down to 110k.",
    "Come down to 95000.",
    "Come down to 95 thousand.",
    "Come down to 0.1m.",
    "Buyers can pay up to $109,750. Lower your asking price to $115,000.",
  ])("%j conflicts", (text) => {
    expect(getProblem(text)).toEqual({
      field: "text",
      message: expect.stringContaining("$109,750"),
    });
  });
});

describe("typed text against a target of Mar 5, 2027", () => {
  const getProblem = (text) =>
    resolveDraft("time", context, { text, target: "2027-03-05" }).problem;

  test.each([
    "Close on March 5th.",
    "Close on 3/5/27.",
    "Move Feb 12 to 5 March.",
    "Move Feb 12 to 2027-03-05.",
    "Ask for maybe 3 more weeks.",
  ])("%j agrees", (text) => {
    expect(getProblem(text)).toBeNull();
  });

  test.each([
    "Close on March 15.",
    "Close on 5/3.",
    "Close on 20 March.",
    "Close on 2027-03-20.",
    "Close on Mar 5, 2028.",
  ])("%j conflicts", (text) => {
    expect(getProblem(text)).toEqual({
      field: "text",
      message: expect.stringContaining("Mar 5, 2027"),
    });
  });
});

test.each(["price", "arv", "repairs"])(
  "the drafted %s text conflicts with another target, even if it mentions that amount",
  (reason) => {
    const text = `${resolveDraft(reason, context).item.text} Next door sold for $99,000.`;
    expect(
      resolveDraft(reason, context, { text, target: "99,000" }).problem,
    ).toEqual({
      field: "text",
      message: expect.stringContaining("but it is $99,000"),
    });
  },
);

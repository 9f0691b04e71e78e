import {
  buildDealSearchTerms,
  buildPersonSearchTerms,
  listDealQueryTerms,
  listPersonQueryTerms,
} from "../../functions/domain/index.js";

const hasEveryTerm = (termMap, terms) => terms.every((term) => termMap[term]);

describe("a deal at 412 N O’Fallon St, San José, CA 95112", () => {
  const termMap = buildDealSearchTerms({
    address: "412 N O’Fallon St",
    city: "San José",
    state: "CA",
    zip: "95112",
  });
  const isMatch = (text) => hasEveryTerm(termMap, listDealQueryTerms(text));

  test.each([
    "ofal",
    "  O'FALLON ",
    "jose",
    "951",
    "jose 412",
    "San Jose, California",
    "412 N O’Fallon St, San Jose, California 95112-1234, USA",
    "San Jose, CA 95112, US",
    "north ofallon street",
    "412 N. O’Fallon St., San Jose, CA 95112",
  ])("matches %j", (text) => {
    expect(isMatch(text)).toBe(true);
  });

  test.each(["allon", "413 ofallon", "5112"])("doesn't match %j", (text) => {
    expect(isMatch(text)).toBe(false);
  });
});

describe("Dana Whitfield-Ruiz, +1 614 555 0142", () => {
  const termMap = buildPersonSearchTerms({
    name: "Dana Whitfield-Ruiz",
    phone: "+16145550142",
  });
  const isMatch = (text) => hasEveryTerm(termMap, listPersonQueryTerms(text));

  test.each([
    "whit",
    "Ruiz, Dana",
    "(614) 555-0142",
    "+1 614 555 0142",
    "16145550142",
    "5550142",
    "0142",
  ])("matches %j", (text) => {
    expect(isMatch(text)).toBe(true);
  });

  test.each(["dana smith", "1614", "614 555 0143"])(
    "doesn't match %j",
    (text) => {
      expect(isMatch(text)).toBe(false);
    },
  );
});

test("punctuation alone gives no terms", () => {
  expect(listDealQueryTerms("../* #")).toEqual([]);
});

test.each([
  ["9 Fifth Ave", "5th"],
  ["9 5th Ave", "fifth"],
])("a deal at %s matches %j", (address, text) => {
  const termMap = buildDealSearchTerms({
    address,
    city: "Dayton",
    state: "OH",
    zip: "45402",
  });

  expect(hasEveryTerm(termMap, listDealQueryTerms(text))).toBe(true);
});

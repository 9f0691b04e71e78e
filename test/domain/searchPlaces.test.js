import * as fc from "fast-check";
import { searchPlaces } from "../../functions/places/searchPlaces.js";

const SEEDED = { seed: 43211, numRuns: 500 };
const TABLE_LOAD_LIMIT = 120_000;

const first = async (text) => (await searchPlaces(text))[0];
const label = ({ city, state }) => `${city}, ${state}`;

beforeAll(() => searchPlaces("43211"), TABLE_LOAD_LIMIT);

describe("searching by ZIP", () => {
  test.each([
    "02108",
    " 02108 ",
    "02108-1234",
    "021081234",
    "02108-12",
    "2108",
  ])("%p is Boston's 02108", async (text) => {
    expect(await first(text)).toEqual({
      city: "Boston",
      state: "MA",
      zip: "02108",
      lat: expect.closeTo(42.36, 1),
      lng: expect.closeTo(-71.07, 1),
    });
  });

  test.each(["432", "Columbus OH 432"])(
    "%p offers eight ZIPs that start that way",
    async (text) => {
      const places = await searchPlaces(text);
      expect(places.map(({ zip }) => zip.slice(0, 3))).toEqual(
        Array(8).fill("432"),
      );
    },
  );

  test("leaves out military mail, which has no place", async () => {
    expect(await searchPlaces("09732")).toEqual([]);
  });
});

describe("searching by city", () => {
  test.each([
    ["colum", "Columbus, OH"],
    ["COLUMBUS, ga", "Columbus, GA"],
    ["columbus, ind", "Columbus, IN"],
    ["st louis mo", "St. Louis, MO"],
    ["Saint Louis", "St. Louis, MO"],
    ["Ft. Worth, Texas", "Fort Worth, TX"],
    ["fort wa", "Fort Wayne, IN"],
    ["mc kinney", "McKinney, TX"],
    ["o’fallon il", "O'Fallon, IL"],
    ["lees summit", "Lee's Summit, MO"],
    ["king of prussia", "King of Prussia, PA"],
    ["San José", "San Jose, CA"],
    ["Washington, D.C.", "Washington, DC"],
    ["new york new york", "New York, NY"],
    ["charleston west virginia", "Charleston, WV"],
    ["texas", "Houston, TX"],
  ])("%p finds %s first", async (text, expected) => {
    expect(label(await first(text))).toBe(expected);
  });

  test("gives one row for each city, at its center, larger first", async () => {
    const places = await searchPlaces("kansas city");
    expect(places.map(label)).toEqual(["Kansas City, MO", "Kansas City, KS"]);
    expect(places[0]).toMatchObject({
      wholeCity: true,
      zip: expect.stringMatching(/^641/),
      lat: expect.closeTo(39.1, 1),
      lng: expect.closeTo(-94.57, 1),
    });
  });
});

describe("searching by a pasted address", () => {
  test.each([
    ["412 Alder Row, Columbus, OH 43211", "412 Alder Row"],
    ["412 alder row columbus ohio 43211-0412", "412 alder row"],
    ["412 Alder Row\nColumbus, OH 43211\nUSA", "412 Alder Row"],
    ["412 Alder Row, Apt B Columbus OH 43211", "412 Alder Row, Apt B"],
    ["412 Alder Row, North Linden, OH 43211", "412 Alder Row"],
    ["412 Alder Rd # 2 Lindenwood Twp OH 43211", "412 Alder Rd # 2"],
    ["90210 Alder Row, Columbus OH 43211", "90210 Alder Row"],
    ["15 Tern Ct 43211", "15 Tern Ct"],
  ])("%p gives its ZIP and street", async (text, street) => {
    const place = await first(text);
    expect(place).toMatchObject({ city: "Columbus", zip: "43211", street });
    expect(place).not.toHaveProperty("wholeCity");
  });

  test("a five-digit house or unit number is not the ZIP", async () => {
    expect(await searchPlaces("90210 Alder Row")).toEqual([]);
    expect(await searchPlaces("5 Alder Row Unit 10001")).toEqual([]);
    expect(await first("90210 Alder Row, Dayton OH")).toMatchObject({
      city: "Dayton",
      street: "90210 Alder Row",
      wholeCity: true,
    });
  });

  test("a street is not mistaken for a village of the same name", async () => {
    expect(await searchPlaces("123 Oak Lane")).toEqual([]);
  });

  test("a city and ZIP alone have no street", async () => {
    expect(await first("West Chicago, IL 60185")).not.toHaveProperty("street");
  });

  test("offers the city too when the ZIP is in another state", async () => {
    const places = await searchPlaces("1 Elm St, Dayton, OH 90210");
    expect(places.map(label)).toEqual(["Beverly Hills, CA", "Dayton, OH"]);
  });
});

describe("any text", () => {
  test("blank or overlong text finds nothing", async () => {
    expect(await searchPlaces(" \n")).toEqual([]);
    expect(await searchPlaces("1 a, ".repeat(100_000))).toEqual([]);
  });

  test("gives at most eight distinct, complete places", async () => {
    const addressLike = fc.string({
      unit: fc.constantFrom(
        ..."1|43211|st|n|oh|new|york|#|,|.|-| | ".split("|"),
      ),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: "binary" }), addressLike),
        async (text) => {
          const places = await searchPlaces(text);
          expect(places.length).toBeLessThanOrEqual(8);
          expect(new Set(places.map(({ zip }) => zip)).size).toBe(
            places.length,
          );
          for (const place of places) {
            expect(`${label(place)} ${place.zip}`).toMatch(
              /^.+, [A-Z]{2} \d{5}$/,
            );
            expect(place.lat + place.lng).not.toBeNaN();
          }
        },
      ),
      SEEDED,
    );
  });

  test("before a city, state and ZIP never changes the ZIP found", async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "binary" }), async (text) => {
        expect((await first(`${text}, Columbus, OH 43211`)).zip).toBe("43211");
      }),
      SEEDED,
    );
  });
});

/**
 * One demo deal at an invented address. `arv` and `repairs` are the reviewer's
 * figures; any field not named here overrides the submitted content.
 */
export function defineDeal(
  { city, state },
  {
    address,
    location: [zip, lat, lng],
    building: [beds, baths, sqft, yearBuilt],
    owner,
    reviewer = "Renee",
    propertyType = "single_family",
    occupancy = "vacant",
    askingPrice,
    contractPrice = askingPrice - 9000,
    arv,
    repairs,
    closesInDays = 24,
    omittedShots = [],
    hasContract = true,
    history,
    ...overrides
  },
) {
  const accessNote =
    occupancy === "occupied"
      ? "Month-to-month lease. Showings on weekdays, with two days’ notice."
      : "";
  return {
    address,
    owner,
    reviewer,
    propertyType,
    askingPrice,
    contractPrice,
    arv,
    repairs,
    closesInDays,
    omittedShots,
    hasContract,
    history,
    facts: {
      city,
      state,
      zip,
      lat,
      lng,
      pinPlaced: true,
      beds,
      baths,
      sqft,
      yearBuilt,
      occupancy,
      accessNote,
      monthlyRent: null,
      notes: "",
      ...overrides,
    },
  };
}

/** The history of a deal accepted in its first round, `hoursAgo`. */
export const buildAcceptedHistory = (hoursAgo, waitHours = 7) => [
  [hoursAgo + waitHours, "submitDeal"],
  [hoursAgo, "acceptDeal"],
];

/** The same, with showing times. */
export const buildLiveHistory = (hoursAgo, waitHours) => [
  ...buildAcceptedHistory(hoursAgo, waitHours),
  [hoursAgo, "addTimes"],
];

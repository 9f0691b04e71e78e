const defineAccount = (role, name, options) => ({
  role,
  name,
  email: `${name.split(" ")[0].toLowerCase()}@gablemark.test`,
  ...options,
});

/** A `featured` account appears in the dev panel and in the launcher's output. */
export const DEMO_ACCOUNTS = [
  defineAccount("wholesaler", "Dana Whitlock", {
    featured: true,
    hint: "Deals to fix, in review and live",
  }),
  defineAccount("wholesaler", "Marcus Bellamy"),
  defineAccount("wholesaler", "Teresa Quintero"),
  defineAccount("wholesaler", "Owen Fairbanks", {
    featured: true,
    hint: "No deals yet",
  }),

  defineAccount("reviewer", "Renee Okafor", {
    featured: true,
    hint: "A queue with an overdue deal",
  }),
  defineAccount("reviewer", "Sam Lindqvist", {
    featured: true,
    hint: "A colleague on the same queue",
  }),

  defineAccount("buyer", "Jordan Mercer", {
    featured: true,
    hint: "Approved, with searches and showings",
  }),
  defineAccount("buyer", "Priya Raman", {
    featured: true,
    hint: "Waiting for approval",
    buyerStatus: "pending",
  }),
  defineAccount("buyer", "Caleb Dunmore", {
    featured: true,
    hint: "Denied, can apply again",
    buyerStatus: "denied",
  }),
  ...[
    "Alicia Thornton",
    "Ben Kowalczyk",
    "Chloe Abernathy",
    "Elias Navarro",
    "Farah Siddiqui",
    "Grant Holloway",
    "Hana Yoshida",
    "Isaac Pemberton",
    "Lucia Ferreira",
  ].map((name) => defineAccount("buyer", name)),
];

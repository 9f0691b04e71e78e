import { z } from "zod/v3";
import {
  allDistinct,
  dayField,
  dollarsField,
  keyOf,
  LEAST_PRICE,
  MOST_VALUE,
  paragraphsField,
} from "./fields.js";
import { mediaKeyField } from "./media.js";
import { formatDollars, sum } from "./money.js";
import { SOUND_PRESET } from "./repairPresets.js";
import { formatDay } from "./time.js";
import { RATINGS, SYSTEMS } from "./vocabulary.js";

const BIG_TICKET_COST = 5_000;
const BIG_TICKET_RATING = 2;
export const MAX_SYSTEM_PHOTOS = 6;

export const REPORT_BASES = {
  visit: { label: "A visit" },
  photos: { label: "Photos only" },
};

export const describeBasis = ({ basis, assessedOn }) =>
  `${basis === "visit" ? "Visited" : "From photos,"} ${formatDay(assessedOn)}`;

/** True for a system that was seen and needs nothing. */
export const isSoundItem = ({ rating, cost, unseen }) =>
  rating >= SOUND_PRESET.rating && cost === 0 && !unseen;

/** Why an item is big-ticket. Empty when it isn't. */
export const bigTicketCauses = ({ cost, rating }) =>
  [
    cost >= BIG_TICKET_COST &&
      `costs ${formatDollars(BIG_TICKET_COST)} or more`,
    rating in RATINGS &&
      rating <= BIG_TICKET_RATING &&
      `is rated ${RATINGS[rating].label.toLowerCase()}`,
  ].filter(Boolean);

export const summarizeReport = (items) => ({
  items: items.map((item) => ({
    ...item,
    bigTicket: bigTicketCauses(item).length > 0,
  })),
  totalRepairs: sum(items.map(({ cost }) => cost)),
});

export const reportItemSchema = z.strictObject({
  system: keyOf(SYSTEMS),
  rating: z.number({ message: "Choose a rating." }).int().min(1).max(5),
  cost: dollarsField("the repair cost, or 0", 0, 5_000_000),
  notes: paragraphsField(1000).default(""),
  photoKeys: z
    .array(mediaKeyField("photo"))
    .max(MAX_SYSTEM_PHOTOS)
    .refine(allDistinct)
    .default([]),
  unseen: z.boolean().default(false),
});

export const REPORT_FIELDS = {
  summary: paragraphsField(2000, "Write a summary."),
  asIsValue: dollarsField("the as-is value", 0, MOST_VALUE),
  assessedArv: dollarsField("the after-repair value", LEAST_PRICE, MOST_VALUE),
  basis: keyOf(REPORT_BASES, "Say what the report rests on."),
  assessedOn: dayField,
};

/** Has no totals: the server works those out. */
export const reportSchema = z
  .strictObject({
    ...REPORT_FIELDS,
    items: z.array(reportItemSchema).min(1),
    notApplicable: z.array(keyOf(SYSTEMS)),
  })
  .refine(({ items, notApplicable }) => {
    const covered = [...items.map(({ system }) => system), ...notApplicable];
    return (
      allDistinct(covered) && covered.length === Object.keys(SYSTEMS).length
    );
  }, "Cover every system once.");

/** True once a report has been published for the deal's current address. */
export const isAssessed = (deal) => Boolean(deal.assessedArv);

export const PROPERTY_TYPES = {
  single_family: { label: "Single family" },
  multi_2_4: { label: "2–4 units" },
  condo: { label: "Condo" },
  townhouse: { label: "Townhouse" },
  land: { label: "Land" },
};

export const OCCUPANCIES = {
  vacant: { label: "Vacant" },
  occupied: { label: "Occupied" },
};

/** `ask` is how advice asks for the shot. */
export const SHOTS = {
  front: { label: "Front", ask: "the whole front from the street" },
  back: { label: "Back", ask: "the view from the rear lot line" },
  kitchen: { label: "Kitchen", ask: "the kitchen from its doorway" },
  bathroom: { label: "Bathroom", ask: "each bathroom" },
  living: { label: "Living area", ask: "the living area from a corner" },
  bedroom: { label: "Bedroom", ask: "each bedroom" },
  roof: { label: "Roof", ask: "the roof from across the street" },
  panel: { label: "Panel", ask: "the electrical panel with its door open" },
  furnace: {
    label: "Furnace",
    ask: "the furnace or AC with its label showing",
  },
  water_heater: {
    label: "Water heater",
    ask: "the water heater with its label showing",
  },
  foundation: { label: "Foundation", ask: "the foundation walls" },
  damage: { label: "Damage", ask: "any damage up close" },
};

export const DOCUMENT_KINDS = {
  contract: { label: "Purchase contract" },
  bid: { label: "Contractor’s bid" },
  inspection: { label: "Specialist’s report" },
  title: { label: "Title report" },
  lease: { label: "Lease" },
  other: { label: "Other document" },
};

export const SYSTEMS = {
  roof: { label: "Roof", noun: "roof" },
  foundation: { label: "Foundation", noun: "foundation" },
  hvac: { label: "HVAC", noun: "HVAC" },
  electrical: { label: "Electrical", noun: "electrical" },
  plumbing: { label: "Plumbing", noun: "plumbing" },
  water_heater: { label: "Water heater", noun: "water heater" },
  windows: { label: "Windows", noun: "windows" },
  interior: { label: "Interior", noun: "interior" },
  exterior: { label: "Exterior", noun: "exterior" },
  other: { label: "Other", noun: "other work" },
};

export const RATINGS = {
  1: { label: "Failed" },
  2: { label: "Poor" },
  3: { label: "Fair" },
  4: { label: "Good" },
  5: { label: "Like new" },
};

/** The facts that advice can doubt. */
export const FACTS = {
  sqft: { label: "Square feet", noun: "square footage" },
  beds: { label: "Beds", noun: "number of bedrooms" },
  baths: { label: "Baths", noun: "number of bathrooms" },
  yearBuilt: { label: "Year built", noun: "year built" },
  propertyType: { label: "Property type", noun: "property type" },
};

export const OUTLOOKS = {
  quick_fix: {
    label: "Quick fix",
    meaning: "You can make these changes yourself.",
  },
  needs_seller: {
    label: "Needs the seller",
    meaning: "Part of this takes a conversation with the seller.",
  },
  unlikely: {
    label: "Unlikely to fit",
    meaning: "Edits probably won’t make this one work for our buyers.",
  },
};

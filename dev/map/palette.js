/** The drawn map's own colors, quiet enough for the theme's pins to lead. */
export default {
  water: "#C6DDE4",
  river: "#A9CEDB",
  land: "#E8EFDF",
  abroad: "#EDEDE8",
  builtUp: "#F0EBE0",
  parcel: "#7E9467",
  grid: "#FFFFFF",
  gridEdge: "#D9D6C8",
  county: "#C5CFBD",
  state: "#A3B3A8",
  highway: "#FBDDA8",
  highwayEdge: "#E3BC7E",
  halo: "#F7F6EF",
};

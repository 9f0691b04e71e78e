export const COLUMBUS = {
  city: "Columbus",
  state: "OH",
  lat: 39.9612,
  lng: -82.9988,
};
export const INDIANAPOLIS = {
  city: "Indianapolis",
  state: "IN",
  lat: 39.7684,
  lng: -86.1581,
};
export const KANSAS_CITY = {
  city: "Kansas City",
  state: "MO",
  lat: 39.0997,
  lng: -94.5786,
};

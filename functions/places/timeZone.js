export async function timeZoneAt({ lat, lng }) {
  const { find } = await import("geo-tz");
  return find(lat, lng)[0];
}

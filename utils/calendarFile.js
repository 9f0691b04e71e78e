import { displayPlace } from "./deals";

const MAX_LINE_BYTES = 75;

const formatTimestamp = (time) =>
  new Date(time).toISOString().replace(/[-:]|\.\d+/g, "");

const escapeText = (text) =>
  text.replace(/[\\;,]/g, "\\$&").replace(/\r\n?|\n/g, "\\n");

const countBytes = (text) => new TextEncoder().encode(text).length;

/** Splits `line` between characters. Each continuation line starts with a space (RFC 5545). */
function foldLine(line) {
  const segments = [""];
  for (const character of line) {
    if (countBytes(segments.at(-1) + character) > MAX_LINE_BYTES)
      segments.push(" ");
    segments[segments.length - 1] += character;
  }
  return segments.join("\r\n");
}

/** A showing as an iCalendar file. Access instructions stay out of it, since calendars get shared. */
export function buildCalendarFile(showing, now) {
  // A calendar replaces a rescheduled event only if its SEQUENCE has increased.
  const sequence = Math.max(0, Math.floor((now - showing.createdAt) / 1000));
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Gablemark//Showings//EN",
    "BEGIN:VEVENT",
    `UID:gablemark-${showing.id}`,
    `SEQUENCE:${sequence}`,
    `DTSTAMP:${formatTimestamp(now)}`,
    `DTSTART:${formatTimestamp(showing.start)}`,
    `DTEND:${formatTimestamp(showing.end)}`,
    `SUMMARY:${escapeText(`Showing: ${showing.address}`)}`,
    `LOCATION:${escapeText(`${showing.address}, ${displayPlace(showing)}`)}`,
    "DESCRIPTION:The access instructions are in Gablemark under Showings.",
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  return {
    name: "showing.ics",
    mimeType: "text/calendar",
    text: `${lines.map(foldLine).join("\r\n")}\r\n`,
  };
}

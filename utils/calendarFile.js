import { displayPlace } from "./deals";

const stamp = (time) => new Date(time).toISOString().replace(/[-:]|\.\d+/g, "");

const escaped = (text) =>
  text.replace(/[\\;,]/g, "\\$&").replace(/\r\n?|\n/g, "\\n");

// A line holds at most 75 bytes, and a character takes up to four.
const folded = (line) => line.match(/[ -~]{1,74}$|[^]{1,18}/gu).join("\r\n ");

/** A showing as an iCalendar file. Access instructions stay out of it, since calendars get shared. */
export function calendarFile(showing, now) {
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Gablemark//Showings//EN",
    "BEGIN:VEVENT",
    `UID:gablemark-${showing.id}`,
    `DTSTAMP:${stamp(now)}`,
    `DTSTART:${stamp(showing.start)}`,
    `DTEND:${stamp(showing.end)}`,
    `SUMMARY:${escaped(`Showing: ${showing.address}`)}`,
    `LOCATION:${escaped(`${showing.address}, ${displayPlace(showing)}`)}`,
    "DESCRIPTION:The access details are in Gablemark under Showings.",
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  return {
    name: "showing.ics",
    mimeType: "text/calendar",
    text: `${lines.map(folded).join("\r\n")}\r\n`,
  };
}

import { getZonedDay } from "@gablemark/domain";
import useNow from "./useNow";

/** The calendar date at the property, by which the server judges its closing date. */
export default function usePropertyToday({ timeZone }) {
  return getZonedDay(timeZone, useNow());
}

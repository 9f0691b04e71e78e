import { z } from "zod/v3";
import { ROLES } from "@gablemark/domain";
import { searchPlaces } from "./searchPlaces.js";

export const search = {
  allowedRoles: Object.keys(ROLES),
  input: z.strictObject({ text: z.string().max(300) }),
  run: async ({ input }) => ({ places: await searchPlaces(input.text) }),
};

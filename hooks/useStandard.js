import { useMemo } from "react";
import { standardFrom } from "@gablemark/domain";
import { standardSource } from "../services/ReviewService";
import useLive from "./useLive";

export default function useStandard() {
  const live = useLive(standardSource(), { copy: "standard" });
  const data = useMemo(() => standardFrom(live.data), [live.data]);
  return { ...live, data };
}

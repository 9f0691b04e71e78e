import { useMemo } from "react";
import { standardFrom } from "@gablemark/domain";
import { useConnectivity } from "../context/ConnectivityContext";
import { standardSource } from "../services/ReviewService";
import useLive from "./useLive";

export default function useStandard() {
  const { isOnline } = useConnectivity();
  const live = useLive(standardSource(), { copy: "standard" });
  const data = useMemo(() => standardFrom(live.data), [live.data]);
  // An operator who keeps the defaults has no document, so there is no stored copy to wait for.
  return { ...live, data, status: isOnline ? live.status : "ready" };
}

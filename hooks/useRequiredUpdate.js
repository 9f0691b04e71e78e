import { Platform } from "react-native";
import { isUpdateRequired } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { buildAppSettingsQuery } from "../services/AppSettingsService";
import useSubscription from "./useSubscription";

/** Returns { storeUrl } if this app is older than the operator's minimum version, and null otherwise. */
export default function useRequiredUpdate() {
  const { appVersion } = useAdapters();
  const settings = useSubscription(buildAppSettingsQuery()).data;
  if (!isUpdateRequired(appVersion, settings)) return null;
  return {
    storeUrl: Platform.select({
      ios: settings.iosUrl,
      default: settings.androidUrl,
    }),
  };
}

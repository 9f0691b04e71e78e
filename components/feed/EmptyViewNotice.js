import { milesBetween } from "@gablemark/domain";
import useFeed from "../../hooks/useFeed";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";
import { NO_MATCHES } from "./FeedList";

const ZOOM_OUT_FACTOR = 4;

/** For a map `view` that holds no matching deal: says whether any lie elsewhere, and leads there. */
function EmptyViewNotice({ criteria, sort, view, onMove }) {
  const { status, deals, hasMore, canLookFurther } = useFeed(criteria, sort);
  const hasAllDeals = !hasMore && !canLookFurther;
  const { lat, lng, radiusMiles } = view;

  function showNearest() {
    const [nearest] = [...deals].sort(
      (first, second) => milesBetween(view, first) - milesBetween(view, second),
    );
    onMove({ lat: nearest.lat, lng: nearest.lng, radiusMiles });
  }

  const zoomOut = () =>
    onMove({ lat, lng, radiusMiles: radiusMiles * ZOOM_OUT_FACTOR });

  if (status !== "ready") return null;
  if (hasAllDeals && deals.length === 0)
    return <Notice tone="caution" text={NO_MATCHES} />;
  return (
    <Notice text="No matching deals in this view.">
      {hasAllDeals ? (
        <TextButton label="Show the nearest" onPress={showNearest} />
      ) : (
        <TextButton label="Show a wider area" onPress={zoomOut} />
      )}
    </Notice>
  );
}

export default EmptyViewNotice;

import AppText from "../common/AppText";
import Card from "../common/Card";
import { Column, Row } from "../common/Stack";
import Photo from "../media/Photo";

/** A lead card with the property's cover beside a headline. */
function PlaceCard({ coverKey, title, detail, children }) {
  return (
    <Card>
      <Row gap="md">
        <Photo photoKey={coverKey} />
        <Column gap="hair" grow>
          <AppText
            role="heading"
            aria-level={2}
            variant="figure"
            color="action"
          >
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

export default PlaceCard;

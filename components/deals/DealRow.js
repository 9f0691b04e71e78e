import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import { Row } from "../common/Stack";
import Photo from "../media/Photo";

/** A deal in a list: its cover, its address and a line of chips. */
function DealRow({ coverKey, address, detail, remark, children, ...row }) {
  return (
    <ListRow
      strong
      leading={<Photo photoKey={coverKey} />}
      title={address}
      maxTitleLines={2}
      subtitle={detail}
      {...row}
    >
      <Row gap="xs" wrap>
        {children}
      </Row>
      {Boolean(remark) && (
        <AppText variant="tag" color="caution">
          {remark}
        </AppText>
      )}
    </ListRow>
  );
}

export default DealRow;

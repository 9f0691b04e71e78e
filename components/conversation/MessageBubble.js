import { StyleSheet } from "react-native";
import { useSession } from "../../context/SessionContext";
import usePerson from "../../hooks/usePerson";
import theme from "../../styles/theme";
import { joinWithDots } from "../../utils/deals";
import { displayMoment } from "../../utils/times";
import AppText from "../common/AppText";
import Card from "../common/Card";
import RowGroup from "../common/RowGroup";
import { Column } from "../common/Stack";
import DocumentRow from "../media/DocumentRow";
import PhotoRow, { unlabeled } from "../media/PhotoRow";

const ROLE_NAMES = { wholesaler: "Wholesaler", reviewer: "Reviewer" };

/** Only reviewers can read other people's profiles. */
function useAuthorName({ authorId, authorRole }) {
  const { uid, profile } = useSession();
  const isOwn = authorId === uid;
  const author = usePerson(profile.role === "reviewer" && !isOwn && authorId);
  return isOwn ? "You" : (author?.name ?? ROLE_NAMES[authorRole]);
}

/** The reader's side of the conversation is on the right. */
function MessageBubble({ message, now }) {
  const { authorRole, topic, text, photoKeys, documents, hasFiles, sentAt } =
    message;
  const isOwnSide = useSession().profile.role === authorRole;
  const authorName = useAuthorName(message);

  return (
    <Column
      testID="message"
      gap="xs"
      align={isOwnSide ? "flex-end" : "flex-start"}
    >
      <AppText variant="caption">
        {joinWithDots(authorName, displayMoment(sentAt, now))}
      </AppText>
      {Boolean(topic || text) && (
        <Card
          gap="xs"
          style={[styles.bubble, isOwnSide ? styles.own : styles.other]}
        >
          {Boolean(topic) && (
            <AppText variant="tag" color={isOwnSide ? "card" : "action"}>
              {`About: ${topic}`}
            </AppText>
          )}
          {Boolean(text) && (
            <AppText selectable color={isOwnSide ? "card" : "ink"}>
              {text}
            </AppText>
          )}
        </Card>
      )}
      {hasFiles && (
        <Card
          gap="none"
          style={[styles.bubble, documents.length > 0 && styles.wide]}
        >
          <PhotoRow photos={unlabeled(photoKeys)} />
          <RowGroup bare>
            {documents.map((document) => (
              <DocumentRow key={document.key} document={document} />
            ))}
          </RowGroup>
        </Card>
      )}
    </Column>
  );
}

const BUBBLE_WIDTH = "86%";

const styles = StyleSheet.create({
  bubble: { maxWidth: BUBBLE_WIDTH, padding: theme.space.md },
  own: {
    borderTopRightRadius: theme.space.xs,
    backgroundColor: theme.color.action,
  },
  other: { borderTopLeftRadius: theme.space.xs },
  wide: { width: BUBBLE_WIDTH },
});

export default MessageBubble;

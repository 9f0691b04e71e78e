import { displayPhone } from "../../utils/people";
import { mailLink, openLink } from "../../utils/links";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import { Column, Row } from "../common/Stack";
import TextButton from "../common/TextButton";

/** Someone a reviewer may need to reach. */
function ContactRow({ person, detail }) {
  if (!person) return null;
  const { name, phone, email, deletedAt } = person;
  const ways = [
    { label: "Call", icon: "call-outline", url: `tel:${phone}` },
    { label: "Text", icon: "chatbubble-outline", url: `sms:${phone}` },
    { label: "Email", icon: "mail-outline", url: mailLink(email) },
  ];
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={name} />
      <Column gap="hair" grow>
        <AppText variant="title">{name}</AppText>
        {!deletedAt && (
          <AppText variant="caption" selectable>
            {displayPhone(phone)}
          </AppText>
        )}
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
        {!deletedAt && (
          <Row gap="xl" wrap>
            {ways.map(({ label, icon, url }) => (
              <TextButton
                key={label}
                role="link"
                label={label}
                spokenLabel={`${label} ${name}`}
                icon={icon}
                onPress={() => openLink(url)}
              />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export default ContactRow;

import { useState } from "react";
import { contactSchema, isApprovedBuyer, ROLES } from "@gablemark/domain";
import CloseAccountSheet from "../../components/account/CloseAccountSheet";
import ContactFields from "../../components/account/ContactFields";
import LegalLinks from "../../components/account/LegalLinks";
import NoticeSettings from "../../components/account/NoticeSettings";
import SignOutSheet from "../../components/account/SignOutSheet";
import Card from "../../components/common/Card";
import FactList from "../../components/common/FactList";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import { UnsentApplicationEdits } from "../../components/deals/UnsentEdits";
import Screen from "../../components/layout/Screen";
import FormSheet from "../../components/modals/FormSheet";
import { useSession } from "../../context/SessionContext";
import { useUpdateContact } from "../../hooks/useProfile";
import { displayPhone } from "../../utils/people";

function ProfileScreen() {
  const { profile } = useSession();
  const [sheet, setSheet] = useState(null);
  const save = useUpdateContact();
  const handleClose = () => setSheet(null);
  const phone = displayPhone(profile.phone);

  return (
    <Screen home lead title="Profile">
      <Card>
        <Intro title={profile.name} />
        <FactList
          facts={[
            {
              label: "Role",
              value:
                profile.buyerStatus === "approved"
                  ? "Pre-qualified buyer"
                  : ROLES[profile.role].label,
            },
            { label: "Phone", value: phone },
            { label: "Email", value: profile.email },
          ]}
        />
        <PillButton
          label="Edit name or phone"
          kind="outline"
          onPress={() => setSheet("contact")}
        />
      </Card>
      {isApprovedBuyer(profile) && <UnsentApplicationEdits />}
      <NoticeSettings />
      <Section title="Account">
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            onPress={() => setSheet("signOut")}
          />
          <ListRow
            icon="trash-outline"
            iconColor="danger"
            title="Delete account"
            titleColor="danger"
            onPress={() => setSheet("delete")}
          />
        </RowGroup>
      </Section>
      <LegalLinks />

      {sheet === "contact" && (
        <FormSheet
          title="Name and phone"
          schema={contactSchema}
          values={{ name: profile.name, phone }}
          submitLabel="Save"
          task={save}
          onSubmit={save.run}
          onClose={handleClose}
        >
          <ContactFields />
        </FormSheet>
      )}
      {sheet === "signOut" && <SignOutSheet onClose={handleClose} />}
      {sheet === "delete" && <CloseAccountSheet onClose={handleClose} />}
    </Screen>
  );
}

export default ProfileScreen;

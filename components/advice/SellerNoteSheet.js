import { setStringAsync } from "expo-clipboard";
import { buildSellerNote } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import { announce } from "../../utils/announce";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import Sheet from "../modals/Sheet";

function SellerNoteSheet({ advice, deal, onClose }) {
  const { device } = useAdapters();
  const text = buildSellerNote({ advice, deal });

  async function handleCopy() {
    await setStringAsync(text);
    onClose();
    announce("Copied. Paste it into a message to the seller.");
  }

  return (
    <Sheet title="Share with the seller" onClose={onClose}>
      <Card>
        <AppText testID="seller-note" color="ink" selectable>
          {text}
        </AppText>
      </Card>
      <Notice
        icon="eye-off-outline"
        text="It leaves out your fee, your asking price and our buyers."
      />
      <Row>
        <PillButton label="Copy" kind="outline" grow onPress={handleCopy} />
        <PillButton
          label="Share"
          grow
          onPress={() =>
            device.shareText({ title: `Repairs at ${deal.address}`, text })
          }
        />
      </Row>
    </Sheet>
  );
}

export default SellerNoteSheet;

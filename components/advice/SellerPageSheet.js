import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import {
  asTyped,
  buildSellerPage,
  formatSellerPage,
  getOfferTerms,
  readSellerOffer,
} from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import useShareSellerPdf from "../../hooks/useShareSellerPdf";
import useTask from "../../hooks/useTask";
import { announce } from "../../utils/announce";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import PhotoRow, { unlabeled } from "../media/PhotoRow";
import Sheet from "../modals/Sheet";
import AmountField from "./AmountField";

const AMOUNT_LABELS = { offer: "Your offer", fee: "Your fee" };

/** The repairs and an offer, as text or a PDF. Typing either the offer or the fee sets the other. */
function SellerPageSheet({ advice, deal, onClose }) {
  const { device } = useAdapters();
  const { salePrice, advisedOffer } = getOfferTerms(advice, deal);
  const [entry, setEntry] = useState({
    name: "offer",
    text: asTyped(advisedOffer),
  });
  const { error, ...amounts } = readSellerOffer(entry, {
    salePrice,
    contractPrice: deal.contractPrice,
  });
  const page = buildSellerPage({ advice, deal, offer: amounts.offer });
  const text = formatSellerPage(page);
  const photoKeys = page.lines.flatMap(({ photoKey }) => photoKey ?? []);
  const isDisabled = Boolean(error) || text === "";

  const sharePdf = useShareSellerPdf();
  const shareText = useTask(
    () => device.shareText({ title: `Repairs at ${deal.address}`, text }),
    "shareSellerText",
  );

  async function handleCopy() {
    await setStringAsync(text);
    onClose();
    announce("Copied. Paste it into a message to the seller.");
  }

  const footer = (
    <>
      <Notice
        tone="danger"
        text={(sharePdf.error ?? shareText.error)?.message}
      />
      <Row>
        <PillButton
          label="Share text"
          kind="outline"
          grow
          disabled={isDisabled}
          onPress={shareText.run}
        />
        <PillButton
          label="Share PDF"
          grow
          busy={sharePdf.busy}
          disabled={isDisabled}
          onPress={() => sharePdf.run(page)}
        />
      </Row>
    </>
  );

  return (
    <Sheet title="Share with the seller" footer={footer} onClose={onClose}>
      <Row gap="md" align="flex-start">
        {Object.entries(AMOUNT_LABELS).map(([name, label]) => (
          <AmountField
            key={name}
            label={label}
            grow
            placeholder="None"
            text={name === entry.name ? entry.text : asTyped(amounts[name])}
            onChangeText={(typedText) => setEntry({ name, text: typedText })}
          />
        ))}
      </Row>
      <Notice tone="danger" text={error} />
      <Card>
        <AppText testID="seller-note" color="ink" selectable>
          {text || "Enter an offer to share."}
        </AppText>
        <PhotoRow photos={unlabeled([...new Set(photoKeys)])} />
        <TextButton
          label="Copy"
          icon="copy-outline"
          disabled={isDisabled}
          onPress={handleCopy}
        />
      </Card>
      <Notice
        icon="eye-off-outline"
        text="It leaves out your fee, your asking price, the after-repair value and our buyers."
      />
    </Sheet>
  );
}

export default SellerPageSheet;

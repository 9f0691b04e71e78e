import { thumbnailKey } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { renderSellerPage } from "../utils/sellerPageHtml";
import useTask from "./useTask";

/** A task that shares a SellerPage as a PDF. */
export default function useShareSellerPdf() {
  const { mediaStore, sharePdf } = useAdapters();

  const addPhotoUrl = async (line) => ({
    ...line,
    photoUrl:
      line.photoKey && (await mediaStore.getUrl(thumbnailKey(line.photoKey))),
  });

  return useTask(async (page) => {
    const lines = await Promise.all(page.lines.map(addPhotoUrl));
    await sharePdf({
      name: "Repair estimate.pdf",
      html: renderSellerPage({ ...page, lines }),
    });
  }, "shareSellerPdf");
}

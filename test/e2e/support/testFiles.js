import { drawDocument, drawPhoto } from "../../../dev/pictures/index.js";

const SHOT_NAMES = ["front", "kitchen", "bathroom"];

/** JPEG files in the form that Playwright's file chooser takes. */
export const buildPhotoFiles = (count) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const shot = SHOT_NAMES[index % SHOT_NAMES.length];
      const { thumbnail } = await drawPhoto({ shot, seed: index + 1 });
      return {
        name: `photo-${index + 1}.jpg`,
        mimeType: "image/jpeg",
        buffer: thumbnail,
      };
    }),
  );

export const buildDocumentFile = async (title) => ({
  name: `${title}.png`,
  mimeType: "image/png",
  buffer: await drawDocument({ title, lines: ["Sample document"] }),
});

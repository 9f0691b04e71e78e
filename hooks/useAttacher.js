import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useAdapters } from "../context/AdaptersContext";
import { useWork } from "../context/WorkContext";
import { documentProblem, pickDocuments } from "../services/DocumentService";
import {
  photoProblem,
  pickPhotos,
  recoverPickedPhotos,
  withDownscaled,
} from "../services/PhotoService";
import { announce } from "../utils/announce";

/**
 * Adds picked files, one at a time, to the list that the form holds under `name`.
 * Each that can't be added is named in `problems`, and the rest carry on.
 */
function useAttacher({ name, most, noun, problemOf, toEntry }) {
  const form = useFormContext();
  const [problems, setProblems] = useState([]);
  const [preparing, setPreparing] = useState(0);

  // Files that are still being prepared exist nowhere else yet.
  usePreventRemove(preparing > 0, () =>
    announce(`One moment: your ${noun} are being saved.`),
  );

  async function addOne(file, details) {
    const problem = problemOf(file);
    if (problem) return problem;
    if (form.getValues(name).length >= most)
      return `wasn’t added: the limit is ${most} ${noun}`;
    const entry = await toEntry(file, details).catch(() => null);
    if (!entry) return "couldn’t be read or saved";
    form.setValue(name, [...form.getValues(name), entry], {
      shouldValidate: form.getFieldState(name).invalid,
    });
    return null;
  }

  /** Resolves to whether something was picked and all of it went in. */
  async function addAll(files, details) {
    const refused = [];
    for (const [at, file] of files.entries()) {
      setPreparing(files.length - at);
      const problem = await addOne(file, details);
      if (problem) refused.push(`${file.name} ${problem}.`);
      setProblems([...refused]);
    }
    if (files.length > 0) setPreparing(0);
    return files.length > 0 && refused.length === 0;
  }

  function pickerFailed(formats) {
    setProblems([`That couldn’t be opened. Choose only ${formats} ${noun}.`]);
    return [];
  }

  return { addAll, pickerFailed, problems, preparing };
}

/** `entryFor(key, details)` is what the form keeps for each photo. */
export function usePhotoAttacher(draft, { name, most, entryFor }) {
  const { device } = useAdapters();
  const { uploads } = useWork();
  const [denied, setDenied] = useState(null);
  const { addAll, pickerFailed, ...progress } = useAttacher({
    name,
    most,
    noun: "photos",
    problemOf: photoProblem,
    toEntry: async (file, details) =>
      entryFor(
        await withDownscaled(file, device, (uris) =>
          uploads.add(draft, { kind: "photo", extension: "jpg", uris }),
        ),
        details,
      ),
  });

  const recover = useEffectEvent(() => recoverPickedPhotos().then(addAll));
  useEffect(() => void recover(), []);

  async function addFrom(source, details) {
    const files = await pickPhotos(source).catch(() =>
      pickerFailed("JPEG, PNG or HEIC"),
    );
    setDenied(files ? null : source);
    return addAll(files ?? [], details);
  }

  return { ...progress, denied, addFrom };
}

export function useDocumentAttacher(draft, { name, kind, most }) {
  const { uploads } = useWork();
  const { addAll, pickerFailed, ...progress } = useAttacher({
    name,
    most,
    noun: "documents",
    problemOf: documentProblem,
    toEntry: async (file, details) => ({
      key: await uploads.add(draft, {
        kind,
        extension: file.extension,
        uris: [file.uri],
      }),
      name: file.name,
      ...details,
    }),
  });
  const add = async (details) =>
    addAll(
      await pickDocuments().catch(() => pickerFailed("PDF, JPEG or PNG")),
      details,
    );
  return { ...progress, add };
}

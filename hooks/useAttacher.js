import { useEffect, useEffectEvent, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useStore } from "zustand";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { useWork } from "../context/WorkContext";
import { documentProblem, pickDocuments } from "../services/DocumentService";
import {
  downscalePhoto,
  findPhotoProblem,
  pickPhotos,
  recoverPickedPhotos,
} from "../services/PhotoService";
import { DeviceWriteError } from "../services/UploadService";
import { reportError } from "../utils/errors";

/** Storage key of { draftId, fieldName, details }: the field that last opened the photo picker. */
const PICKER_TARGET = "picker-target";

const PICKER_ERRORS = {
  library:
    "That couldn’t be opened. Choose only JPEG, PNG or HEIC photos that are saved on this device.",
  camera: "The camera didn’t open. Try again, or choose from your library.",
  documents: "That couldn’t be opened. Choose only PDF, JPEG or PNG documents.",
};

/**
 * Adds picked files, one at a time, to the list that the form holds under `name`.
 * Each that can't be added is named in `problems`, and the rest carry on.
 */
function useAttacher(
  draft,
  { name, maxCount, noun, findProblem, createEntry },
) {
  const form = useFormContext();
  const { uploads } = useWork();
  const batch = useStore(uploads.store, ({ batches }) => batches[draft.id]);
  const setProgress = (pendingCount, problems) =>
    uploads.setBatch(draft.id, { fieldName: name, pendingCount, problems });

  /** Resolves to why `file` was refused, or to null. */
  async function addFile(file, details) {
    const problem = findProblem(file);
    if (problem) return problem;
    if (form.getValues(name).length >= maxCount)
      return `wasn’t added: the limit is ${maxCount} ${noun}`;
    try {
      const entry = await createEntry(file, details);
      form.setValue(name, [...form.getValues(name), entry], {
        shouldValidate: form.getFieldState(name).invalid,
      });
      return null;
    } catch (error) {
      reportError(error.cause ?? error, "addFile");
      return error instanceof DeviceWriteError
        ? "couldn’t be saved. Free some space on this device and add it again"
        : "can’t be read";
    }
  }

  /** Resolves to true if `files` is not empty and every file was added. */
  async function addFiles(files, details) {
    if (files.length === 0) return false;
    let problems = [];
    for (const [index, file] of files.entries()) {
      setProgress(files.length - index, problems);
      const problem = await addFile(file, details);
      if (problem) problems = [...problems, `${file.name} ${problem}.`];
    }
    setProgress(0, problems);
    return problems.length === 0;
  }

  return {
    addFiles,
    reportPickerError(error, source) {
      reportError(error, "openPicker");
      setProgress(0, [PICKER_ERRORS[source]]);
    },
    problems: batch?.fieldName === name ? batch.problems : [],
    preparing: batch?.pendingCount ?? 0,
  };
}

/** `entryFor(key, details)` is what the form keeps for each photo. */
export function usePhotoAttacher(draft, { name, most, entryFor }) {
  const { device } = useAdapters();
  const { storage } = useSession();
  const { drafts, uploads } = useWork();
  const [denied, setDenied] = useState(null);
  const { addFiles, reportPickerError, ...progress } = useAttacher(draft, {
    name,
    maxCount: most,
    noun: "photos",
    findProblem: findPhotoProblem,
    createEntry: async (file, details) =>
      entryFor(
        await downscalePhoto(file, device, (uris) =>
          uploads.add(draft, { kind: "photo", extension: "jpg", uris }),
        ),
        details,
      ),
  });

  // The pending result can be read only once, so it is left for the field that asked for it.
  const recoverPhotos = useEffectEvent(async () => {
    const target = await storage.read(PICKER_TARGET);
    if (!target) return;
    const isTarget = target.draftId === draft.id && target.fieldName === name;
    const targetExists = target.draftId in drafts.store.getState().byId;
    if (targetExists && !isTarget) return;
    await recoverPickedPhotos().then(
      (files) => addFiles(files, target.details),
      (error) => reportPickerError(error, "library"),
    );
  });
  useEffect(() => void recoverPhotos(), []);

  async function addFrom(source, details) {
    const target = { draftId: draft.id, fieldName: name, details };
    // A full device is reported when the photo is saved.
    await storage
      .write(PICKER_TARGET, target)
      .catch((error) => reportError(error, "savePickerTarget"));
    try {
      const files = await pickPhotos(source);
      setDenied(files ? null : source);
      return await addFiles(files ?? [], details);
    } catch (error) {
      reportPickerError(error, source);
      return false;
    }
  }

  return { ...progress, denied, addFrom };
}

export function useDocumentAttacher(draft, { name, kind, most }) {
  const { uploads } = useWork();
  const { addFiles, reportPickerError, ...progress } = useAttacher(draft, {
    name,
    maxCount: most,
    noun: "documents",
    findProblem: documentProblem,
    createEntry: async (file, details) => ({
      key: await uploads.add(draft, {
        kind,
        extension: file.extension,
        uris: [file.uri],
      }),
      name: file.name,
      ...details,
    }),
  });
  const add = (details) =>
    pickDocuments().then(
      (files) => addFiles(files, details),
      (error) => reportPickerError(error, "documents"),
    );
  return { ...progress, add };
}

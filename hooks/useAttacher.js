import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { formatCount } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { useDraftStores } from "../context/DraftStoresContext";
import {
  validateDocument,
  pickDocuments,
  prepareDocument,
  recoverPickedDocuments,
} from "../services/DocumentService";
import { DeviceWriteError } from "../services/LocalFileService";
import {
  downscalePhoto,
  validatePhoto,
  pickPhotos,
  recoverPickedPhotos,
} from "../services/PhotoService";
import { announce } from "../utils/announce";
import { reportError } from "../utils/errors";
import { useDraftList } from "./useDraft";
import useIsMountedRef from "./useIsMountedRef";

/** Storage key of { draftId, fieldName, details }: the field that last opened a picker. */
const PICKER_TARGET = "picker-target";

const PICKER_ERRORS = {
  library:
    "That couldn’t be opened. Choose only JPEG, PNG or HEIC photos that are saved on this device.",
  camera: "The camera didn’t open. Try again, or choose from your library.",
  files: "That couldn’t be opened. Choose only PDF, JPEG or PNG documents.",
};

const MAX_ANNOUNCED_REJECTIONS = 3;

function announceRejections(messages) {
  const otherCount = messages.length - MAX_ANNOUNCED_REJECTIONS;
  const lines = messages.slice(0, MAX_ANNOUNCED_REJECTIONS);
  if (otherCount > 0)
    lines.push(
      `${formatCount(otherCount, "more wasn’t", "more weren’t")} added.`,
    );
  announce(lines.join("\n"));
}

/**
 * Adds picked files, one at a time, to the list that the draft's form holds under `name`.
 * Each that can't be added is named in `errorMessages`, and the rest continue.
 */
function useAttacher(
  draft,
  { name, maxCount, noun, pickFiles, recoverFiles, validateFile, createEntry },
) {
  const { storage } = useSession();
  const { drafts, uploads } = useDraftStores();
  const list = useDraftList(draft, name);
  const isMounted = useIsMountedRef();
  const [deniedSource, setDeniedSource] = useState(null);
  const [pickerError, setPickerError] = useState(null);
  const batch = useStore(uploads.store, ({ batches }) => batches[draft.id]);
  const rejections = useStore(
    uploads.store,
    (state) => state.rejections[draft.id]?.[name],
  );

  /** Resolves to why `file` was refused, or to null. */
  async function addFile(file, details) {
    const validationError = validateFile(file);
    if (validationError) return validationError;
    if (list.countEntries() >= maxCount)
      return `wasn’t added: the limit is ${maxCount} ${noun}`;
    try {
      list.appendEntry(await createEntry(file, details));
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
    let messages = [];
    for (const [index, file] of files.entries()) {
      uploads.setBatch(draft.id, { pendingCount: files.length - index });
      const reason = await addFile(file, details);
      if (reason) messages = [...messages, `${file.name} ${reason}.`];
      uploads.setRejections(draft.id, name, messages);
    }
    uploads.setBatch(draft.id, null);
    if (messages.length > 0 && !isMounted.current) announceRejections(messages);
    return messages.length === 0;
  }

  function reportPickerError(error, source) {
    reportError(error, "openPicker");
    setPickerError(PICKER_ERRORS[source]);
  }

  /** Resolves to the picked files, or to none after a denial or an error. */
  async function openPicker(source) {
    setPickerError(null);
    // iOS closes its picker before the chosen photos have loaded.
    uploads.setBatch(draft.id, { isPicking: true, pendingCount: 0 });
    try {
      // A limit of 0 would mean none.
      const selectionLimit = Math.max(1, maxCount - list.countEntries());
      const files = await pickFiles(source, { selectionLimit });
      setDeniedSource(files ? null : source);
      return files ?? [];
    } catch (error) {
      reportPickerError(error, source);
      return [];
    } finally {
      uploads.setBatch(draft.id, null);
    }
  }

  async function addFrom(source, details) {
    const target = { draftId: draft.id, fieldName: name, details };
    // A full device is reported when the file is saved.
    await storage
      .write(PICKER_TARGET, target)
      .catch((error) => reportError(error, "savePickerTarget"));
    return addFiles(await openPicker(source), details);
  }

  // The pending result can be read only once, so it is left for the field that asked for it.
  const recoverPendingFiles = useEffectEvent(async () => {
    const target = await storage.read(PICKER_TARGET);
    if (!target) return;
    const isTarget = target.draftId === draft.id && target.fieldName === name;
    const targetExists = target.draftId in drafts.store.getState().byId;
    if (targetExists && !isTarget) return;
    await recoverFiles().then(
      (files) => addFiles(files, target.details),
      (error) => reportPickerError(error, "library"),
    );
  });
  useEffect(() => void recoverPendingFiles(), []);

  return {
    addFrom,
    noun,
    deniedSource,
    errorMessages: pickerError ? [pickerError] : (rejections ?? []),
    isPicking: Boolean(batch?.isPicking),
    preparingCount: batch?.pendingCount ?? 0,
  };
}

/** `buildEntry(key, details)` is what the form stores for each photo. */
export function usePhotoAttacher(draft, { name, maxCount, buildEntry }) {
  const { device } = useAdapters();
  const { uploads } = useDraftStores();
  return useAttacher(draft, {
    name,
    maxCount,
    noun: "photos",
    pickFiles: pickPhotos,
    recoverFiles: recoverPickedPhotos,
    validateFile: validatePhoto,
    createEntry: async (file, details) =>
      buildEntry(
        await downscalePhoto(file, device, (uris) =>
          uploads.add(draft, { kind: "photo", extension: "jpg", uris }),
        ),
        details,
      ),
  });
}

export function useDocumentAttacher(draft, { name, kind, maxCount }) {
  const { device } = useAdapters();
  const { uploads } = useDraftStores();
  return useAttacher(draft, {
    name,
    maxCount,
    noun: "documents",
    pickFiles: pickDocuments,
    recoverFiles: recoverPickedDocuments,
    validateFile: validateDocument,
    createEntry: async (file, details) => ({
      key: await prepareDocument(file, device, (uris) =>
        uploads.add(draft, { kind, extension: file.extension, uris }),
      ),
      name: file.name,
      ...details,
    }),
  });
}

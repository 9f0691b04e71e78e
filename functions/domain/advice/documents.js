import { subtractFiles } from "../changes.js";

export const hasDocument = (deal, kind) =>
  deal.documents.some((document) => document.kind === kind);

export const listNewDocuments = ({ before, after }) =>
  subtractFiles(after.documents, before.documents);

export const hasNewDocument = (change, kind) =>
  listNewDocuments(change).some((document) => document.kind === kind);

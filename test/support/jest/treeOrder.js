// A phone's host components have the DOM's compareDocumentPosition. Jest's mocks lack it.
import { TextInput } from "react-native";

globalThis.Node = {
  DOCUMENT_POSITION_PRECEDING: 2,
  DOCUMENT_POSITION_FOLLOWING: 4,
};

/** The index of each ancestor among its siblings, as text that sorts in tree order. */
const getTreePath = (fiber) =>
  fiber ? getTreePath(fiber.return) + String(fiber.index).padStart(4, "0") : "";

TextInput.prototype.compareDocumentPosition = function (other) {
  return getTreePath(this._reactInternals) < getTreePath(other._reactInternals)
    ? Node.DOCUMENT_POSITION_FOLLOWING
    : Node.DOCUMENT_POSITION_PRECEDING;
};

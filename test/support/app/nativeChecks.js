import ReactNativeStyleAttributes from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import { StyleSheet } from "react-native";

/**
 * Lists what a browser accepts and a phone does not in `tree`, the result of
 * `screen.toJSON()`: text outside <Text>, and style properties that only CSS has.
 */
export function findBrowserOnlyOutput(tree, parentType = "root") {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === "string")
      return parentType === "Text"
        ? []
        : [`text "${node}" inside <${parentType}>`];

    const unknownStyles = Object.keys(
      StyleSheet.flatten(node.props.style) ?? {},
    )
      .filter((property) => !(property in ReactNativeStyleAttributes))
      .map((property) => `style "${property}" on <${node.type}>`);
    return [
      ...unknownStyles,
      ...findBrowserOnlyOutput(node.children, node.type),
    ];
  });
}

import { Fragment } from "react";
import { StyleSheet } from "react-native";
import AppText from "./AppText";
import { Divider } from "./RowGroup";
import { Column, Row } from "./Stack";

/** Lines of { label, value, total, color }. A falsy fact is skipped; a `total` is ruled off and bold. */
function FactList({ facts }) {
  return (
    <Column gap="sm">
      {facts.filter(Boolean).map(({ label, value, total, color = "ink" }) => (
        <Fragment key={label}>
          {total && <Divider />}
          <Row gap="md" align="flex-start" spread>
            <AppText variant={total ? "label" : "body"} grow>
              {label}
            </AppText>
            <AppText
              variant={total ? "label" : "body"}
              color={color}
              align="right"
              style={styles.value}
            >
              {value}
            </AppText>
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: "75%" } });

export default FactList;

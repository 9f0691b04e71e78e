import AppText from "./AppText";
import { Column } from "./Stack";

/** A headline with the line that explains it. */
function Intro({ title, text, color }) {
  return (
    <Column gap="hair">
      <AppText role="heading" aria-level={2} variant="headline" color={color}>
        {title}
      </AppText>
      {Boolean(text) && <AppText>{text}</AppText>}
    </Column>
  );
}

export default Intro;

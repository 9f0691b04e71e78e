import AppText from "../common/AppText";
import NumberField from "./NumberField";

const DOLLAR_SIGN = <AppText variant="title">$</AppText>;

function MoneyField(props) {
  return <NumberField prefix={DOLLAR_SIGN} groupsDigits {...props} />;
}

export default MoneyField;

import TextField from "./TextField";

function NumberField(props) {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      autoCorrect={false}
      {...props}
    />
  );
}

export default NumberField;

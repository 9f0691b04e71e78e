import TextField from "../fields/TextField";

function ContactFields() {
  return (
    <>
      <TextField
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        name="phone"
        label="Phone"
        placeholder="(614) 555-0142"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

export default ContactFields;

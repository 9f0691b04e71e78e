// The emulator lists the functions in a process that inherits no variables.
// Without this one, Google's client libraries look for a metadata server.
process.env.METADATA_SERVER_DETECTION = "none";

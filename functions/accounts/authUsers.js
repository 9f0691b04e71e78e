/** Handles a rejected Auth call: the one expected error gives null. */
export const nullOn = (code) => (error) => {
  if (error.code !== `auth/${code}`) throw error;
  return null;
};

export const findAuthUser = ({ auth }, email) =>
  auth.getUserByEmail(email).catch(nullOn("user-not-found"));

export const findOrCreateAuthUser = async (server, email) =>
  (await findAuthUser(server, email)) ??
  server.auth.createUser({ email, emailVerified: true });

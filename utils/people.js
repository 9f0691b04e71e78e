export const firstName = (name) => name.split(" ")[0];

export function initialsOf(name) {
  const letters = name.split(" ").map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

export const displayPhone = (phone) =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");

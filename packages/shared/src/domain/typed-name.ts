// A phone's keyboard capitalises, curls apostrophes and adds spaces by itself.
const plain = (name: string): string =>
  name.normalize("NFKC").toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, " ").trim();

/** Whether what was typed to confirm a deletion is this name. */
export const isSameName = (typed: string, name: string): boolean => plain(typed) === plain(name);

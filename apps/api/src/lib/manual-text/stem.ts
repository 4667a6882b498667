import type { TextLanguage } from "./languages";

// Snowball stemmers need the accents that crews leave out, and part "overheat" from "overheating". These only undo
// inflection, and end alike in every language, so that "filtre", "filtro" and "filtri" meet on a mixed page.
const ENDINGS: Record<TextLanguage, RegExp> = {
  en: /(?<=[aeiouy].*)(?<=...)(?:ing|(?<!e)ed)$|(?<=.{5})(?:ment|ly|(?<=t)ion)$/,
  es: /(?<=.{4})(?:acione?|[ai]miento|ando|iendo|[ai]d[ao]|[aei]r(?:se|l[ao])?|[ae]n)$/,
  it: /(?<=.{4})(?:azion[ei]|[ai]ment[oi]|[ae]ndo|[aiu]t[aeio]|[aei]r(?:e|si)|[ao]no|isce)$/,
  fr: /(?<=.{4})(?:ation|ement|age|ant|ent|ee|e[rz]|ir|(?<=u)x)$/,
  de: /(?<=.{4})(?:ungen|ung|end|e[mnrt]|(?<=[lr])n|(?<=[^aeiouhs])t(?:e[mnrt]?|ung(?:en)?)?)$/,
  pt: /(?<=.{4})(?:acao|acoe|[ai]mento|[aei]ndo|[ai]d[ao]|[aei]r|[ae]m|ou)$/,
  other: /(?<=.{4})en$/,
};

/** `word` is folded. */
export const stem = (word: string, language: TextLanguage): string =>
  /\d/.test(word)
    ? word
    : word
        .replace(/(?<=..[^su])s$/, "")
        .replace(ENDINGS[language], "")
        .replace(/(?<=...)[aeioy]{1,2}$/, "")
        .replace(/(?<=..)([b-z])\1$/, "$1");

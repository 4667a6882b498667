/** For each notion, its phrases in any language, split by commas. A `*` stands for the rest of a word. */
export type Vocabulary<Notion extends string> = Record<Notion, string>;

export interface Mention<Notion extends string> {
  notion: Notion;
  /** "No smoke", "ne démarre pas". */
  denied: boolean;
}

export interface Clause<Notion extends string> {
  mentions: Mention<Notion>[];
  isQuestion: boolean;
}

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const DENIALS = wordSet(`no not never without cannot cant wont doesnt dont didnt isnt arent wasnt nor fails failed
  refuses unable sin ni nunca ningun ninguna non senza nessun nessuna niente ne n pas sans aucun aucune jamais nicht
  kein keine keinen keiner ohne weder nao sem nem nenhum nenhuma`);
const DENIALS_AFTER_THE_VERB = wordSet("nicht pas");
const ALTERNATIVES = wordSet("or o ou oder noch");
const FILLERS = wordSet(`a an the any of to is be been are was it at all even longer more sign signs see really
  hay se de del el la los las un una me ha c di il lo si piu y d l le du plus der die das mehr nach es ist tem do da`);

const CLAUSE_END =
  /([.,;:!?\n()]+|\s(?:and|but|then|when|while|because|y|pero|cuando|porque|e|ma|quando|poi|et|quand|puis|und|aber|wenn|dann|mas|mais(?= (?:ne|il|elle|le|la|pas|rien)\s))(?=\s))/;

function wordsOf(text: string): string[] {
  const plain = text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  return (
    plain
      .replaceAll("ß", "ss")
      .replace(/n['’]t\b/g, " not")
      .match(/[a-z0-9*]+/g) ?? []
  );
}

/** One letter missing, doubled or swapped; in a long word also one wrong letter. */
function isSlipOf(typed: string, word: string): boolean {
  if (word.length < 5 || typed.length < 5) return false;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const restMatches = (skipTyped: number, skipWord: number) =>
    typed.slice(at + skipTyped) === word.slice(at + skipWord);
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at] && restMatches(2, 2);
  const doubled = typed[at] === typed[at - 1] && restMatches(1, 0);
  return swapped || doubled || restMatches(0, 1) || (word.length >= 8 && (restMatches(1, 1) || restMatches(1, 0)));
}

function fitsExactly(typed: string, pattern: string): boolean {
  if (!pattern.startsWith("*"))
    return pattern.endsWith("*") ? typed.startsWith(pattern.slice(0, -1)) : typed === pattern;
  return pattern.endsWith("*") ? typed.includes(pattern.slice(1, -1)) : typed.endsWith(pattern.slice(1));
}

function fitsLoosely(typed: string, pattern: string): boolean {
  if (fitsExactly(typed, pattern)) return true;
  if (!pattern.endsWith("*")) return isSlipOf(typed, pattern);
  const stem = pattern.slice(0, -1);
  return stem.length >= 7 && [-1, 0, 1].some((more) => isSlipOf(typed.slice(0, stem.length + more), stem));
}

/**
 * Makes a reader that finds a vocabulary's notions in a text, clause by clause. The longest phrase wins, so
 * "engine room" is not an engine. A strict reader takes only the word right after a denial as denied, so that
 * "can't stop the flooding" is flooding. A lenient one lets a denial reach further, and forgives typing slips.
 */
export function createMentionReader<Notion extends string>(
  vocabulary: Vocabulary<Notion>,
  manner: "strict" | "lenient",
): (text: string) => Clause<Notion>[] {
  const lenient = manner === "lenient";
  const reach = lenient ? 2 : 1;
  const byInitial = new Map<string, { notion: Notion; patterns: string[] }[]>();
  for (const notion of Object.keys(vocabulary) as Notion[]) {
    for (const patterns of vocabulary[notion].split(",").map(wordsOf)) {
      const initial = patterns.join("").charAt(0);
      const phrases = byInitial.get(initial) ?? [];
      phrases.push({ notion, patterns });
      byInitial.set(initial, phrases);
    }
  }

  function longestAt(words: string[], at: number, fits: typeof fitsExactly) {
    const found = [words[at]?.charAt(0) ?? "", "*"]
      .flatMap((initial) => byInitial.get(initial) ?? [])
      .filter(({ patterns }) => patterns.every((pattern, offset) => fits(words[at + offset] ?? "", pattern)));
    const length = Math.max(1, ...found.map(({ patterns }) => patterns.length));
    return { length, notions: found.filter(({ patterns }) => patterns.length === length).map(({ notion }) => notion) };
  }

  function mentionsIn(words: string[]): Mention<Notion>[] {
    const mentions: Mention<Notion>[] = [];
    let denialLeft = 0;
    let lastWasDenied = false;
    for (let at = 0; at < words.length;) {
      const word = words[at] ?? "";
      let match = longestAt(words, at, fitsExactly);
      if (lenient && !match.notions.length && !DENIALS.has(word)) match = longestAt(words, at, fitsLoosely);
      const next = at + match.length;

      if (match.length === 1 && (DENIALS.has(word) || (lastWasDenied && ALTERNATIVES.has(word)))) {
        denialLeft = reach;
      } else if (match.notions.length || !FILLERS.has(word)) {
        const deniedAfter = lenient && words.slice(next, next + 3).some((later) => DENIALS_AFTER_THE_VERB.has(later));
        lastWasDenied = denialLeft > 0;
        for (const notion of match.notions) mentions.push({ notion, denied: lastWasDenied || deniedAfter });
        denialLeft -= 1;
      }
      at = next;
    }
    return mentions;
  }

  return (text) => {
    // Splitting on a group leaves each clause followed by what ended it.
    const pieces = text.normalize("NFC").toLowerCase().replaceAll("*", " ").split(CLAUSE_END);
    return pieces.flatMap((piece, index) =>
      index % 2 ? [] : { mentions: mentionsIn(wordsOf(piece)), isQuestion: pieces[index + 1]?.includes("?") ?? false },
    );
  };
}

/** Whether the clause names the notion: in any way, or only as `denied` says. */
export function names<Notion extends string>(clause: Clause<Notion>, notion: Notion, denied?: boolean): boolean {
  return clause.mentions.some((mention) => mention.notion === notion && mention.denied === (denied ?? mention.denied));
}

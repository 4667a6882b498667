import { createMentionReader } from "@ledger/shared";
import vocabulary from "./data/vocabulary.json" with { type: "json" };

export const readClauses = createMentionReader<string>(vocabulary, "lenient");

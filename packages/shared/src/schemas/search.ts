import { z } from "zod";
import { id } from "./primitives";

export const MAX_HIT_LENGTH = 1500;

/** Pages count from 1. */
const source = { documentId: id, page: z.int() };

export const searchHitSchema = z.object({
  ...source,
  title: z.string(),
  /** Opens with the best passage, under its heading. One line a paragraph or table row. */
  text: z.string().max(MAX_HIT_LENGTH),
  /** The stretches of `text` that matched, in order; `end` is exclusive. */
  marks: z.array(z.object({ start: z.int(), end: z.int() })),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const proposalsSchema = z.object({
  faultCodes: z.array(z.object({ ...source, code: z.string(), meaning: z.string() })),
  tasks: z.array(
    z.object({
      ...source,
      title: z.string(),
      intervalHours: z.number().nullable(),
      intervalMonths: z.int().nullable(),
    }),
  ),
});
export type Proposals = z.infer<typeof proposalsSchema>;

import { HAZARDS, LANGUAGES, URGENCIES } from "@ledger/shared";
import { z } from "zod";

const words = z.record(z.enum(LANGUAGES), z.string().min(1));
export type Words = z.infer<typeof words>;

/** The machines that a symptom can be about. Where two are named and fit equally, the earlier one is meant. */
export const MACHINES = [
  "windlass",
  "thruster",
  "watermaker",
  "toilet",
  "water_heater",
  "fridge",
  "aircon",
  "autopilot",
  "radar",
  "gps",
  "vhf",
  "instruments",
  "steering",
  "generator",
  "inverter",
  "bilge",
  "fresh_water",
  "engine",
  "shore_power",
  "battery",
] as const;
export type Machine = (typeof MACHINES)[number];

const fault = z.object({
  on: z.enum(["yes", "no"]),
  cause: words,
  remedy: z.string(),
  urgency: z.enum(URGENCIES),
  parts: z.array(z.string()),
  tools: z.array(z.string()),
  /** A crew states this fault by naming one of the things with one of the defects. */
  things: z.array(z.string()),
  defects: z.array(z.string()),
});
export type Fault = z.infer<typeof fault>;

/** A check with no fault only chooses a branch. */
const check = z.object({ done: z.enum(["isolated", "running"]), question: words, fault: fault.optional() });
export type Check = z.infer<typeof check>;

const fork = z.object({ ask: z.string(), yes: z.array(z.string()), no: z.array(z.string()) });
export type Fork = z.infer<typeof fork>;

export const playbookSchema = z.object({
  title: words,
  machines: z.array(z.enum(MACHINES)),
  /** Each is the notions of one clause: `+smoke` affirmed, `-start` denied, `exhaust` either way. */
  signs: z.array(z.string()),
  hazards: z.array(z.enum(HAZARDS)),
  caution: z.string().optional(),
  steps: z.array(z.union([z.string(), fork])),
  /** What is left for a specialist when no check finds the fault. */
  remaining: words,
  urgency: z.enum(URGENCIES),
  tools: z.array(z.string()),
});

export const systemSchema = z.object({
  playbooks: z.record(z.string(), playbookSchema),
  checks: z.record(z.string(), check),
});

export const wordListSchema = z.record(z.string(), words);
export const partListSchema = z.record(z.string(), z.object({ name: words, alsoCalled: z.array(z.string()) }));

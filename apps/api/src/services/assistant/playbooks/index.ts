export { findPlaybook, sayPlaybookText, type Playbook } from "./catalogue";
export { matchPlaybook, narrowingOptions, type NarrowingOption, type Situation } from "./match";
export { readStatedAnswers } from "./stated-answers";
export {
  walkPlaybook,
  type PlaybookAnswers,
  type PlaybookOutcome,
  type PlaybookPart,
  type PlaybookProgress,
  type PlaybookStep,
} from "./walk";

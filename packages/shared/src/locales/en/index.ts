import accounts from "./accounts.json" with { type: "json" };
import assistant from "./assistant.json" with { type: "json" };
import dispatch from "./dispatch.json" with { type: "json" };
import equipment from "./equipment.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import fleet from "./fleet.json" with { type: "json" };
import ledger from "./ledger.json" with { type: "json" };
import operations from "./operations.json" with { type: "json" };
import safety from "./safety.json" with { type: "json" };
import technician from "./technician.json" with { type: "json" };
import validation from "./validation.json" with { type: "json" };
import vault from "./vault.json" with { type: "json" };

export const en = {
  accounts,
  assistant,
  dispatch,
  equipment,
  errors,
  fleet,
  ledger,
  operations,
  safety,
  technician,
  validation,
  vault,
};

import { randomUUID } from "node:crypto";
import { contract, hasBody, splitInput } from "@ledger/shared";

/** Calls the API by the contract's route names, and holds every successful reply to the contract's schema. */
export class TestClient {
  constructor(server, token = undefined) {
    this.server = server;
    this.token = token;
  }

  static async signUp(server, fields = {}) {
    const credentials = { email: `${randomUUID()}@example.test`, password: "a long passphrase", ...fields };
    const { token, user } = await new TestClient(server).ok("signUp", credentials);
    return Object.assign(new TestClient(server, token), { user, ...credentials });
  }

  /** Never throws on a status. An upload's input holds `file`, a File. */
  async call(name, input = {}, headers = {}) {
    const route = contract[name];
    const { path, fields } = splitInput(route, input);
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    const query = hasBody(route) || !given.length ? "" : `?${new URLSearchParams(given)}`;
    const isJson = hasBody(route) && !route.upload;
    const response = await fetch(this.server.url + path + query, {
      method: route.method,
      body: route.upload ? toForm(given) : isJson ? JSON.stringify(fields) : undefined,
      headers: {
        accept: "application/json",
        ...(isJson && { "content-type": "application/json" }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get("content-type")?.includes("json") ? JSON.parse(bytes) : {};
    if (response.ok && route.output && "data" in json) {
      const schema = route.output.strict?.() ?? route.output;
      (route.reply === "page" ? schema.array() : schema).parse(json.data);
    }
    return { status: response.status, headers: response.headers, bytes, ...json };
  }

  /** The reply's data; throws unless it succeeded. */
  async ok(name, input, headers) {
    const { status, data, error } = await this.call(name, input, headers);
    if (status >= 300) throw new Error(`${name}: ${status} ${error?.code} ${error?.message}`);
    return data;
  }

  async addVessel(name = "Sea Fox") {
    const workspace = await this.ok("createWorkspace", { name: "Test fleet" });
    return this.ok("createVessel", { workspaceId: workspace.id, name });
  }

  addEquipment(vessel, fields = {}) {
    return this.ok("createEquipment", {
      vesselId: vessel.id,
      category: "generator",
      maker: "Kohler",
      model: "20EFOZD",
      ...fields,
    });
  }
}

function toForm(fields) {
  const form = new FormData();
  const fileLast = fields.toSorted(([, a], [, b]) => (a instanceof Blob) - (b instanceof Blob));
  for (const [key, value] of fileLast)
    form.set(key, typeof value === "string" || value instanceof Blob ? value : JSON.stringify(value));
  return form;
}

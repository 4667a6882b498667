export const eventsIn = (bytes) =>
  [...bytes.toString().matchAll(/^event: (.+)\ndata: (.+)$/gm)].map(([, event, data]) => ({
    event,
    data: JSON.parse(data),
  }));

/** Starts a diagnosis. `say` sends a message and gives the reply, with its blocks by kind. */
export async function openChat(user, fields, language = "en") {
  const session = await user.ok("createSession", fields);
  const send = (message, headers = {}) =>
    user.call(
      "sendMessage",
      { sessionId: session.id, text: fields.symptom, ...message },
      { "accept-language": language, ...headers },
    );
  async function say(message = {}, headers = {}) {
    const { status, bytes } = await send(typeof message === "string" ? { text: message } : message, headers);
    const events = eventsIn(bytes);
    if (events.at(-1)?.event !== "done") throw new Error(`No reply: ${status} ${bytes}`);
    const reply = events.at(-1).data;
    const all = (kind) => reply.blocks.filter((block) => block.kind === kind);
    return { ...reply, events, all, steps: all("step"), outcome: all("outcome")[0] };
  }
  const tap = ({ steps }, ...answers) =>
    say({
      text: answers.map((answer, index) => `${index + 1}: ${answer}`).join(", "),
      answers: steps.slice(0, answers.length).map(({ id }, index) => ({ stepId: id, answer: answers[index] })),
    });
  return { session, send, say, tap };
}

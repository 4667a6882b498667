import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Set `refuseWith` to an SMTP code to turn recipients away. */
export async function startMailbox(port = 0) {
  const mailbox = { mails: [], refuseWith: undefined };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(mailbox.refuseWith && Object.assign(new Error("Mailbox unavailable"), { responseCode: mailbox.refuseWith })),
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => done(null, `Taken as ${mailbox.mails.push(mail)}`), done),
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to: (address) => mailbox.mails.filter((mail) => mail.to.value.some((to) => to.address === address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

import { once } from "node:events";
import { LOGIN_CODE_LENGTH } from "@hopperwise/core";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const LOGIN_CODE_PATTERN = new RegExp(`\\b\\d{${LOGIN_CODE_LENGTH}}\\b`);

async function parseEmail(stream, { envelope }) {
  const { subject, text, html } = await simpleParser(stream);
  const code = LOGIN_CODE_PATTERN.exec(text)?.[0];
  return { address: envelope.rcptTo[0].address, subject, text, html, code };
}

/** Accepts mail on a free loopback port and passes each message to `onEmail`. Relays nothing. */
export async function startLocalSmtpServer(onEmail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseEmail(stream, session)
        .then(onEmail)
        .then(() => callback(), callback);
    },
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");
  return {
    // A pooled connection pays the server's 100 ms greeting delay only once.
    url: `smtp://127.0.0.1:${socketServer.address().port}?pool=true`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

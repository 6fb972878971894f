import { createTransport } from "nodemailer";

// Below the app's 15 s request timeout, so that it can report emailUnavailable.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, senderAddress }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: "Hopperwise", address: senderAddress };
  return {
    sendEmail: (address, content) => transport.sendMail({ ...content, from, to: { address } }),
    close: () => transport.close(),
  };
}

import { createTransport } from "nodemailer";

// Below the app's 15 s request timeout, so that it can report emailUnavailable.
const SMTP_TIMEOUT_MS = 10_000;

// The error is logged, and a response's text can quote the recipient's address or the subject.
function redactSmtpResponse(error) {
  if (!error.response) return error;
  return new Error(`SMTP ${error.command} failed with ${error.code}, status ${error.responseCode}`);
}

export function createMailer({ smtpUrl, senderAddress }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: "Hopperwise", address: senderAddress };

  async function sendEmail(address, content) {
    try {
      await transport.sendMail({ ...content, from, to: { address } });
    } catch (error) {
      throw redactSmtpResponse(error);
    }
  }

  return { sendEmail, close: () => transport.close() };
}

import { EMAIL_TEXTS } from "./emailTexts.js";

// No colours are set, so the message follows the mail client's light or dark appearance.
function renderHtml({ language, subject, instruction, code, lifetime, footer }) {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${subject}</title>
  </head>
  <body style="margin: 0">
    <div style="max-width: 440px; margin: 0 auto; padding: 32px 24px; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <h1 style="margin: 0 0 16px; font-size: 22px">Hopperwise</h1>
      <p style="margin: 0 0 16px">${instruction}</p>
      <p style="margin: 0 0 16px; padding: 16px; border: 1px solid; border-radius: 12px; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">${code}</p>
      <p style="margin: 0 0 32px">${lifetime}</p>
      <p style="margin: 0; font-size: 14px; opacity: 0.7">${footer}</p>
    </div>
  </body>
</html>`;
}

export function buildLoginCodeEmail({ code, language, lifetimeMinutes }) {
  const { formatSubject, instruction, formatLifetime, footer } = EMAIL_TEXTS[language];
  const subject = formatSubject(code);
  const lifetime = formatLifetime(lifetimeMinutes);
  return {
    subject,
    text: [instruction, code, lifetime, footer].join("\n\n"),
    html: renderHtml({ language, subject, instruction, code, lifetime, footer }),
  };
}

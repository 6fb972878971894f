export const EMAIL_TEXTS = {
  en: {
    formatSubject: (code) => `${code} is your Hopperwise sign-in code`,
    instruction: "Enter this code in the app to sign in:",
    formatLifetime: (minutes) => `The code works once and is valid for ${minutes} minutes.`,
    footer: "If you didn’t ask for a code, you can ignore this email.",
  },
  de: {
    formatSubject: (code) => `${code} ist dein Anmeldecode für Hopperwise`,
    instruction: "Gib diesen Code in der App ein, um dich anzumelden:",
    formatLifetime: (minutes) =>
      `Der Code ist ${minutes} Minuten gültig und funktioniert nur einmal.`,
    footer: "Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.",
  },
  fr: {
    formatSubject: (code) => `${code} est votre code de connexion Hopperwise`,
    instruction: "Saisissez ce code dans l’application pour vous connecter\u00a0:",
    formatLifetime: (minutes) => `Ce code à usage unique est valable ${minutes} minutes.`,
    footer: "Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.",
  },
};

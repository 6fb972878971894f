import { createDateFormat } from "./dateFormat.js";

test.each(["en-GB", "de-DE", "fr-FR"])(
  "formatTime prints the noon hour as 12 on a 12-hour clock in %s",
  (locale) => {
    const { formatTime } = createDateFormat({ locale, is24Hour: false });

    expect(formatTime(new Date(2027, 0, 4, 12, 30))).toMatch(/^12:30/);
  },
);

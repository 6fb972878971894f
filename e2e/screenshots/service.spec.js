import {
  buildDataset,
  buildServiceReminder,
  getDayDate,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { openApp, pressButton, selectTab } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";

const REMINDERS = [
  buildServiceReminder(getDayDate(-5), { title: "Chimney sweep", repeatMonths: 6 }),
  buildServiceReminder(getDayDate(3), {
    title: "Empty the ash",
    repeatMonths: 1,
    lastDoneAt: getDayDate(-28),
  }),
  buildServiceReminder(getDayDate(230), { repeatMonths: 12, lastDoneAt: getDayDate(-135) }),
  buildServiceReminder(getDayDate(-40), {
    title: "Replace the igniter",
    lastDoneAt: getDayDate(-41),
  }),
];

async function openService(page, reminders) {
  await openApp(page, { dataset: buildDataset(reminders), now: getDayInstant(0).toISOString() });
  await selectTab(page, "Service");
}

defineScreenshot("service-empty", (page) => openService(page, []), DENSE);

defineScreenshot("service", (page) => openService(page, REMINDERS), DENSE);

defineScreenshot(
  "service-form",
  async (page) => {
    await openService(page, REMINDERS);
    await pressButton(page, /^Annual service/);
  },
  DENSE,
);

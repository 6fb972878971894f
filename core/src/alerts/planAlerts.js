import { addCalendarDays, parseCalendarDate, toCalendarDate } from "../dates/index.js";
import { createFuelProjection, projectInventory } from "../fuel/fuelProjection.js";
import { projectFuelStatus, STALE_LEVEL_DAYS } from "../fuel/fuelStatus.js";
import { excludeDeleted } from "../records/index.js";
import { getServiceReminderState, SERVICE_NOTICE_DAYS } from "./serviceReminders.js";

/**
 * @typedef {object} FuelAlert Its figures are those projected for `fireAt`.
 * @property {string} key Equal to `kind`.
 * @property {"hopperSoon" | "hopperNow" | "orderSoon" | "orderNow" | "levelCheck"} kind
 * @property {Date} fireAt
 * @property {number | null} daysLeft Of all fuel for an order alert. Otherwise of the hopper, and
 *   null when the burn rate is null or 0.
 * @property {number | null} hopperPercent
 * @property {number} totalKg Assumes that the owner keeps refilling.
 * @property {"burnRate" | "forecast" | null} source Null unless it is an order alert.
 *
 * @typedef {object} ServiceAlert
 * @property {string} key `service:<reminderId>:<daysUntilDue>`
 * @property {"service"} kind
 * @property {Date} fireAt
 * @property {string} reminderId
 * @property {string} title
 * @property {string} dueDate
 * @property {number} daysUntilDue 7 or 0.
 */

const HORIZON_DAYS = 60;
// iOS keeps at most 64 pending notifications.
const MAX_ALERT_COUNT = 60;

function getPreferredTime({ preferredAlertHour, preferredAlertMinute }, calendarDate) {
  return parseCalendarDate(calendarDate, preferredAlertHour, preferredAlertMinute);
}

/** Returns today and each day of the horizon, with the status at its last millisecond. */
function listComingDays(projection, now) {
  return Array.from({ length: HORIZON_DAYS + 1 }, (_, dayIndex) => {
    const nextMidnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayIndex + 1);
    const endsAt = new Date(nextMidnight.getTime() - 1);
    return { endsAt, status: projectFuelStatus(projection, endsAt) };
  });
}

/** Returns `{ fireAt, status }` for the first day on which `alertField` is `state`, or null. */
function findCrossing(settings, days, alertField, state, now) {
  const day = days.find(({ status }) => status[alertField] === state);
  if (!day) return null;
  const crossingDate = toCalendarDate(day.endsAt);
  const hasTimePassed = getPreferredTime(settings, crossingDate) <= now;
  const fireDate = hasTimePassed ? addCalendarDays(crossingDate, 1) : crossingDate;
  return { fireAt: getPreferredTime(settings, fireDate), status: day.status };
}

/** Returns the "soon" and "now" crossings of `alertField`. "now" suppresses a "soon" of its day. */
function findCrossings(settings, days, alertField, now) {
  const soonCrossing = findCrossing(settings, days, alertField, "soon", now);
  const nowCrossing = findCrossing(settings, days, alertField, "now", now);
  const isSoonSuppressed = soonCrossing && nowCrossing && nowCrossing.fireAt <= soonCrossing.fireAt;
  return { soon: isSoonSuppressed ? null : soonCrossing, now: nowCrossing };
}

function createFuelAlert(projection, kind, fireAt) {
  const { hopperDaysLeft, hopperPercent } = projectFuelStatus(projection, fireAt);
  const { totalKg } = projectInventory(projection, fireAt).burnRate;
  return {
    key: kind,
    kind,
    fireAt,
    daysLeft: hopperDaysLeft,
    hopperPercent,
    totalKg,
    source: null,
  };
}

function createOrderAlert(projection, kind, { fireAt, status }) {
  const source = status.inventoryAlertSource;
  const { totalKg, daysLeft } = projectInventory(projection, fireAt)[source];
  return { ...createFuelAlert(projection, kind, fireAt), totalKg, daysLeft, source };
}

function planThresholdAlerts(projection, now) {
  const days = listComingDays(projection, now);
  const hopper = findCrossings(projection.settings, days, "hopperAlert", now);
  const order = findCrossings(projection.settings, days, "inventoryAlert", now);
  return [
    hopper.soon && createFuelAlert(projection, "hopperSoon", hopper.soon.fireAt),
    hopper.now && createFuelAlert(projection, "hopperNow", hopper.now.fireAt),
    order.soon && createOrderAlert(projection, "orderSoon", order.soon),
    order.now && createOrderAlert(projection, "orderNow", order.now),
  ].filter(Boolean);
}

/** The time depends only on the latest reading, so rescheduling never repeats this alert. */
function planLevelCheck(projection, now) {
  const { settings, isPaused } = projection;
  const { lastReadingAt } = projectFuelStatus(projection, now);
  if (settings.levelCheckEnabled === false || isPaused || !lastReadingAt) return [];
  const fireDate = addCalendarDays(toCalendarDate(lastReadingAt), STALE_LEVEL_DAYS);
  return [createFuelAlert(projection, "levelCheck", getPreferredTime(settings, fireDate))];
}

function planServiceAlerts({ settings, serviceReminders }, now) {
  return excludeDeleted(serviceReminders)
    .filter((reminder) => getServiceReminderState(reminder, now) !== "completed")
    .flatMap(({ id, title, dueDate }) =>
      [SERVICE_NOTICE_DAYS, 0].map((daysUntilDue) => ({
        key: `service:${id}:${daysUntilDue}`,
        kind: "service",
        fireAt: getPreferredTime(settings, addCalendarDays(dueDate, -daysUntilDue)),
        reminderId: id,
        title,
        dueDate,
        daysUntilDue,
      })),
    );
}

function compareAlerts(alert, otherAlert) {
  return alert.fireAt - otherAlert.fireAt || (alert.key < otherAlert.key ? -1 : 1);
}

/**
 * @param {object} dataset
 * @param {Date} now
 * @returns {(FuelAlert | ServiceAlert)[]} The 60 earliest notifications after `now`, sorted by
 *   `fireAt`. Empty before setup.
 */
export function planAlerts(dataset, now) {
  if (!dataset.settings) return [];
  const projection = createFuelProjection(dataset, now);
  return [
    ...planThresholdAlerts(projection, now),
    ...planLevelCheck(projection, now),
    ...planServiceAlerts(dataset, now),
  ]
    .filter(({ fireAt }) => fireAt > now)
    .sort(compareAlerts)
    .slice(0, MAX_ALERT_COUNT);
}

/** Returns the `kind` of the planned alert that has `key`. */
export function getAlertKind(key) {
  return key.split(":")[0];
}

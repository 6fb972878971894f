import { normalizeInviteCode } from "@hopperwise/core";
import { downloadRecords } from "./exchangeRecords.js";
import { buildHouseholdLink } from "./householdLink.js";
import { savePurchaseIntent } from "./proActivation.js";

const isRefusal = (error) => error.status >= 400 && error.status < 500;

export function createMembershipActions({ recordStore, syncEngine, services }) {
  const { api, idGenerator } = services;
  // The invite that an unfinished join may already have used.
  let unfinishedJoinCode = null;

  const getLink = () => recordStore.getState().householdLink;

  async function replaceLocalData(account) {
    const { records, syncCursor } = await downloadRecords(api);
    const householdLink = { ...buildHouseholdLink(account, idGenerator.createId()), syncCursor };
    await recordStore.getState().replaceRecords(records, { householdLink });
  }

  /** Replaces the device's data with that of the account's household, once all of it is here. */
  async function downloadHousehold() {
    const account = await api.getAccount();
    const link = getLink();
    const isLinked =
      link && link.householdId === account.household?.id && link.status !== "removed";
    // A replacement would discard a linked device's pending changes.
    if (isLinked) await syncEngine.syncNow();
    else await replaceLocalData(account);
    return account;
  }

  async function redeemInvite(code) {
    if (code === unfinishedJoinCode && (await api.getAccount()).household) return;
    unfinishedJoinCode = code;
    try {
      await api.joinHousehold({ code });
    } catch (error) {
      if (isRefusal(error)) unfinishedJoinCode = null;
      throw error;
    }
  }

  /** After a failure, call it again with the same code, or call `downloadHousehold`. */
  async function joinHousehold({ code }) {
    await redeemInvite(normalizeInviteCode(code));
    const account = await api.getAccount();
    await replaceLocalData(account);
    unfinishedJoinCode = null;
    return account;
  }

  /** Returns the device to solo use with its data, without a request. */
  function unlinkHousehold() {
    return recordStore.getState().runTransaction(() => ({ householdLink: null }));
  }

  async function endMembership(householdId, sendRequest) {
    // The household gets this device's last changes, and this device gets the household's.
    await syncEngine.syncNow();
    try {
      await sendRequest(householdId);
    } catch (error) {
      // A repeated request whose first response was lost finds the membership already ended.
      if (error.code !== "notMember") throw error;
    }
    // Resuming an unfinished purchase would upload the data to a new household.
    await savePurchaseIntent(recordStore, null);
    if (getLink()?.householdId === householdId) await unlinkHousehold();
  }

  return {
    joinHousehold,
    downloadHousehold,
    unlinkHousehold,
    leaveHousehold: (householdId = getLink().householdId) =>
      endMembership(householdId, api.leaveHousehold),
    deleteHousehold: (householdId = getLink().householdId) =>
      endMembership(householdId, api.deleteHousehold),
  };
}

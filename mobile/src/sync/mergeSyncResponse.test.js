import { excludeDeleted } from "@hopperwise/core";
import { buildServiceReminder } from "@hopperwise/core/test/builders.js";
import { createSharedHousehold, syncInOrder } from "./test/devices.js";

const REMINDER = buildServiceReminder("2027-09-01");

const listReminders = (device) => excludeDeleted(device.getState().dataset.serviceReminders);

describe("an invalidRecord rejection", () => {
  /** The member pushes refills of 15 and 30 kg, and the server rejects the first. */
  async function pushInvalidRefill() {
    const { owner, member } = await createSharedHousehold();
    const rejectedRefill = await member.logRefill(15);
    await member.logRefill(30);
    member.api.interceptNext("syncRecords", (sendToServer, body) => {
      body.changes[0].amount = -15;
      return sendToServer();
    });
    await syncInOrder(member, owner);
    return { owner, member, rejectedRefill };
  }

  test("keeps the record on the device", async () => {
    const { member } = await pushInvalidRefill();

    expect(member.listRefillAmounts()).toEqual([15, 30]);
  });

  test("does not block other records", async () => {
    const { owner } = await pushInvalidRefill();

    expect(owner.listRefillAmounts()).toEqual([30]);
  });

  test("counts the record as rejected, not pending", async () => {
    const { member } = await pushInvalidRefill();

    expect(member.getState()).toMatchObject({ rejectedCount: 1, pendingCount: 0 });
  });

  test("is cleared by an edit of the record", async () => {
    const { owner, member, rejectedRefill } = await pushInvalidRefill();

    await member.editRefill(rejectedRefill, 20);
    await syncInOrder(member, owner);

    expect(owner.listRefillAmounts()).toEqual([30, 20]);
  });
});

describe("an ownerOnly rejection", () => {
  test("adopts the server's version", async () => {
    const { owner, member } = await createSharedHousehold();

    await member.saveRecord({ type: "settings", bagSize: 20 });
    await member.syncNow();

    expect(member.getState().dataset.settings.bagSize).toBe(
      owner.getState().dataset.settings.bagSize,
    );
  });

  test("hides a record that the household does not have", async () => {
    const { member } = await createSharedHousehold();

    await member.saveRecord(REMINDER);
    await member.syncNow();

    expect(listReminders(member)).toEqual([]);
  });

  test("yields to the owner's version even if that is older", async () => {
    const { owner, member } = await createSharedHousehold();
    await owner.saveRecord(REMINDER);
    member.clock.advance(1000);
    await member.saveRecord({ ...REMINDER, title: "Rejected title" });

    await syncInOrder(member, owner, member);

    expect(listReminders(member)).toMatchObject([{ title: REMINDER.title }]);
  });

  test("ends when the owner uploads the record after a second database restore", async () => {
    const { server, owner, member } = await createSharedHousehold();
    const restoreBackup = server.createBackup();
    await owner.saveRecord(REMINDER);
    await member.logRefill(15);
    await syncInOrder(owner, member);
    restoreBackup();
    await member.syncNow();

    restoreBackup();
    await syncInOrder(owner, member);

    expect(listReminders(member)).toMatchObject([{ id: REMINDER.id }]);
  });
});

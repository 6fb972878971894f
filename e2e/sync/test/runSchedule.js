import { MS_PER_DAY } from "@hopperwise/core";
import * as fc from "fast-check";
import { buildSettings } from "@hopperwise/core/test/builders.js";
import { createHouseholdBackup } from "./householdBackup.js";
import { createSimulatedDevice, joinOwnerHousehold } from "./simulatedDevice.js";
import { buildRefillDraft, WEIGHTED_STEPS } from "./simulationSteps.js";

const DEVICE_NAMES = ["owner", "upstairs", "downstairs"];
const STEP_COUNT = 80;

const createFixedLengthArray = (arbitrary, length) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });

const stepArbitrary = fc.record({
  runStep: fc.oneof(
    ...WEIGHTED_STEPS.map(([runStep, weight]) => ({ arbitrary: fc.constant(runStep), weight })),
  ),
  deviceIndex: fc.nat(DEVICE_NAMES.length - 1),
  value: fc.integer({ min: 1, max: 600 }),
});

// Equal offsets give equal timestamps, because a fake clock moves only when a step advances it.
const clockOffsetArbitrary = fc.constantFrom(0, 0, 0, -MS_PER_DAY, 400 * MS_PER_DAY);

const scheduleArbitrary = fc.record({
  clockOffsetsMs: createFixedLengthArray(clockOffsetArbitrary, DEVICE_NAMES.length),
  steps: createFixedLengthArray(stepArbitrary, STEP_COUNT),
});

async function createSimulation(backend, seed, clockOffsetsMs) {
  const devices = await Promise.all(
    DEVICE_NAMES.map(async (name, index) => {
      const clockOffsetMs = clockOffsetsMs[index];
      const device = await createSimulatedDevice(backend, { name, clockOffsetMs });
      await device.signIn(`${name}-${seed}@example.com`);
      return device;
    }),
  );
  const [owner, ...members] = devices;
  const drafts = [buildSettings(), buildRefillDraft(15), buildRefillDraft(30)];
  const { records } = await owner.getState().saveRecords(drafts);
  const { household } = await owner.actions.purchasePro();
  for (const member of members) await joinOwnerHousehold(member, owner);
  const restoreBackup = await createHouseholdBackup(backend.database, household.id);
  return { backend, devices, householdId: household.id, permittedVersions: records, restoreBackup };
}

/** Ends every fault. Each device then syncs twice: once to push, once to pull the others' pushes. */
async function settleSimulation({ backend, devices, householdId }) {
  await backend.renewPro(householdId);
  for (const device of [...devices, ...devices]) {
    device.network.setOnline(true);
    await device.syncNow();
  }
  for (const device of devices) await device.restartApp();
}

export async function runSchedule(backend, seed) {
  const [schedule] = fc.sample(scheduleArbitrary, { seed, numRuns: 1, unbiased: true });
  const simulation = await createSimulation(backend, seed, schedule.clockOffsetsMs);
  for (const { runStep, deviceIndex, value } of schedule.steps) {
    await runStep({ simulation, device: simulation.devices[deviceIndex], value });
  }
  await settleSimulation(simulation);
  return simulation;
}

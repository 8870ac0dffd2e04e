import { i18n } from '../../src/i18n/i18n';
import type { TestPhone } from '../support/createTestPhone';
import { createHidingWorkload, createSosWorkload } from './support/buddyWorkloads';
import { createFaultyPhone, type FaultyPhone } from './support/createFaultyPhone';
import {
  createDownloadWorkload,
  createImportWorkload,
  createRecordingWorkload,
} from './support/storageWorkloads';
import type { Workload } from './support/workload';

const SEED = Number(process.env.FAULT_SEED ?? 20_261_107);
const KILLS_PER_WORKLOAD = 40;
const FULL_DISKS_PER_WORKLOAD = 15;
const WORKLOADS = Object.entries({
  recording: createRecordingWorkload,
  downloading: createDownloadWorkload,
  importing: createImportWorkload,
  hiding: createHidingWorkload,
  'sending an SOS': createSosWorkload,
});

// A killed app leaves the phoenix client's global timers behind, which would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
afterAll(() => jest.useRealTimers());

async function runUntilFault(faultyPhone: FaultyPhone, workload: Workload) {
  faultyPhone.scheduleFault(workload.maxOperationCount);
  while (!faultyPhone.hasFault()) {
    await workload.runStep();
  }
}

async function restartAndVerify(faultyPhone: FaultyPhone, workload: Workload) {
  await faultyPhone.restartApp();
  const { database } = faultyPhone.phone.services;
  expect(database.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  await workload.verifyState();
}

function isFailureShown({ stores }: TestPhone) {
  return (
    stores.notices.getState().text === i18n.t('common.saveFailed') ||
    stores.charts.getState().regions.some(({ failure }) => failure === 'storage') ||
    stores.fileImport.getState().session?.status === 'saveFailed'
  );
}

test.each(WORKLOADS)('kills while %s lose nothing that was confirmed', async (_, create) => {
  const faultyPhone = await createFaultyPhone('kill', SEED);
  const workload = create(faultyPhone);

  for (let index = 0; index < KILLS_PER_WORKLOAD; index++) {
    await runUntilFault(faultyPhone, workload);
    await restartAndVerify(faultyPhone, workload);
  }
});

test.each(WORKLOADS)('a full disk while %s is reported and corrupts nothing', async (_, create) => {
  const faultyPhone = await createFaultyPhone('fullDisk', SEED);
  const workload = create(faultyPhone);

  for (let index = 0; index < FULL_DISKS_PER_WORKLOAD; index++) {
    await runUntilFault(faultyPhone, workload);
    // The disk may have filled up after the step's last write.
    if (!isFailureShown(faultyPhone.phone)) {
      await workload.runStep();
    }

    expect(isFailureShown(faultyPhone.phone)).toBe(true);
    await restartAndVerify(faultyPhone, workload);
  }
});

import type { FakeServices } from '../../../dev/createFakeServices';
import { createRandom } from '../../../dev/createRandom';
import { createBuddyPhone } from '../../support/createBuddyPhone';
import { createTileProvider } from '../../support/tileProvider';

type FaultKind = 'kill' | 'fullDisk';

/** Calls `onOperation` before each SQL write and each file operation. */
function interceptStorage({ database, fileSystem }: FakeServices, onOperation: () => void) {
  function interceptOperation<Args extends unknown[], Result>(
    operation: (...args: Args) => Result,
  ) {
    return (...args: Args) => {
      onOperation();
      return operation(...args);
    };
  }

  const writeFile = interceptOperation(fileSystem.writeFile);
  database.executeScript = interceptOperation(database.executeScript);
  database.runStatement = interceptOperation(database.runStatement);
  fileSystem.createDirectory = interceptOperation(fileSystem.createDirectory);
  fileSystem.deletePath = interceptOperation(fileSystem.deletePath);
  fileSystem.moveFile = interceptOperation(fileSystem.moveFile);
  // A write has two steps, so that a fault can leave half a file.
  fileSystem.writeFile = async (path, bytes) => {
    await Promise.all([writeFile(path, bytes.slice(0, bytes.length / 2)), writeFile(path, bytes)]);
  };
}

/** What SQLite's recovery does at the next launch. The savepoint opens a transaction if none is open. */
function discardOpenTransaction({ database }: FakeServices) {
  database.executeScript('SAVEPOINT kill; ROLLBACK');
}

/** A sharing hunter's phone, on which a fault occurs before a chosen storage operation. */
export async function createFaultyPhone(faultKind: FaultKind, seed: number) {
  let remainingOperationCount = Infinity;
  let hasFault = false;

  function setDiskFull({ database, fileSystem }: FakeServices, isFull: boolean) {
    database.setDiskFull(isFull);
    fileSystem.setDiskFull(isFull);
  }

  function injectFault(services: FakeServices) {
    hasFault = true;
    if (faultKind === 'fullDisk') {
      setDiskFull(services, true);
    } else {
      discardOpenTransaction(services);
      services.killApp();
      // The killed app's JavaScript runs on, so the restart must not store its later writes.
      services.killApp = () => {};
    }
  }

  function prepareServices(services: FakeServices) {
    const tiles = createTileProvider().transport;
    const fetchFromServer = services.network.fetch;
    services.network.fetch = request =>
      request.url.includes('tiles.test') ? tiles.fetch(request) : fetchFromServer(request);
    interceptStorage(services, () => --remainingOperationCount === 0 && injectFault(services));
  }

  const buddyPhone = await createBuddyPhone({ stage: 'sharing', onRestart: prepareServices });
  const { phone } = buddyPhone;
  const random = createRandom(seed);
  prepareServices(phone.services);

  return {
    ...buddyPhone,
    faultKind,
    random,
    /** Whether the fault has occurred since the last launch. */
    hasFault: () => hasFault,
    scheduleFault(maxOperationCount: number) {
      remainingOperationCount = 1 + Math.floor(random() * maxOperationCount);
    },
    async restartApp() {
      hasFault = false;
      await phone.restartApp(5000);
    },
  };
}

export type FaultyPhone = Awaited<ReturnType<typeof createFaultyPhone>>;

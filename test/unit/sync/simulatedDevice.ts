import { startMaintenance } from '@dayfern/mobile/src/store/records/startMaintenance';
import { getSyncEngine } from '@dayfern/mobile/src/store/sync/syncEngine';
import { TEST_UID } from '../../support/syncedDevice';
import {
  createMemoryStorage,
  createTestDevice,
  createTestRuntime,
} from '../../support/testRuntime';

/**
 * The real store, sync engine and maintenance. Each storage write, request and reply waits in
 * `pendingSteps` until the simulation runs it, so a kill can fall between any two.
 */
export async function createSimulatedDevice(server, onRecordsChange) {
  const storage = createMemoryStorage();

  const device = {
    clockOffsetMs: 0,
    isOnline: true,
    isStepped: true,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      device.remote.setOnline(isOnline);
    },
    runStep(choice) {
      device.pendingSteps.splice(choice % device.pendingSteps.length, 1)[0]?.();
    },
    runFreely() {
      device.isStepped = false;
      device.pendingSteps.splice(0).forEach((runStep) => runStep());
    },
    /** The pending steps of the previous process never run. */
    async restart() {
      device.engine?.stop();
      const pendingSteps = [];
      const waitForStep = async () => {
        if (device.isStepped) await new Promise((resolve) => pendingSteps.push(resolve));
      };
      const remote = Object.assign(server.createRemote(), { waitForNetwork: waitForStep });
      remote.setOnline(device.isOnline);
      const runtime = await createTestRuntime({
        storage: {
          ...storage,
          setItem: (key, value) => waitForStep().then(() => storage.setItem(key, value)),
        },
        device: { ...createTestDevice(), getNow: () => server.now + device.clockOffsetMs },
        loadServer: async () => ({ syncRemote: remote }),
      });
      Object.assign(device, { pendingSteps, remote, runtime, engine: getSyncEngine(runtime) });
      runtime.records.state.subscribe(onRecordsChange);
      device.engine.start(TEST_UID);
      startMaintenance(runtime);
    },
  };

  await getSyncEngine(await createTestRuntime({ storage })).prepareMerge(TEST_UID);
  await device.restart();
  return device;
}

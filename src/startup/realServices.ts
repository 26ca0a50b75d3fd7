import { loadBundledCatalogue } from '../catalogue/bundled';
import { createExpoDevice } from '../device/expoDevice';
import { newId } from '../device/newId';
import { createDeviceSpeaker } from '../sound/deviceSpeaker';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { createProfileStore } from '../storage/profileStore';
import type { Services } from './App';

export function servicesOver(storage: KeyValueStorage): Services {
  return {
    store: createProfileStore(storage),
    loadCatalogue: loadBundledCatalogue,
    clock: { now: () => Date.now(), monotonic: () => performance.now() },
    newId,
    random: Math.random,
    device: createExpoDevice(),
    speaker: createDeviceSpeaker(),
  };
}

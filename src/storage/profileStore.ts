import type { Catalogue } from '../catalogue/catalogue';
import { type PartChange, type PartName, partNamed } from '../training/parts';
import type { SavedPlayer } from '../training/player';
import type { Profile } from '../training/profile';
import type { Appearance } from '../training/settings';
import { detailsWrites } from './details';
import { deviceWrite } from './deviceRecord';
import type { SavedData } from './inspect';
import { withIosSafeguards } from './iosSafeguards';
import { DEVICE_KEY, ownerOf, REPORT_KEY } from './keys';
import { type KeyValueStorage, type Write, writeInOrder } from './keyValueStorage';
import { enterInLedger } from './ledger';
import { profileExists, removeProfileKeys, writeProfileKeys } from './lifecycle';
import { type Consent, type Opened, type OpeningPlan, planOpening } from './opening';
import { appendingJob } from './pages';
import { createReader } from './reading';
import { recordWrite } from './records';
import { createReserve } from './reserve';
import { avoiding, unreadKeys } from './setAside';
import { createWriteQueue, type Job, type SaveStatus } from './writeQueue';

/** Changes return at once and are written behind, in order, until they land. No promise here rejects. */
export interface ProfileStore {
  /** Writes nothing unless the answer is `ready`. With the player's consent it is Repair. */
  open(catalogue: Catalogue, consent?: Consent): Promise<Opened>;
  /** What is stored now, if it is sound. It never writes. */
  peek(catalogue: Catalogue): Promise<SavedData | undefined>;
  dismissReport(): void;
  createProfile(player: SavedPlayer): void;
  updateProfile(profile: Profile): void;
  deleteProfile(profileId: string): void;
  /** Replaces a record, or adds an entry to a log. */
  savePart<Name extends PartName>(profileId: string, name: Name, change: PartChange<Name>): void;
  saveAppearance(appearance: Appearance): void;
  /** Tries the waiting writes now, and tells whether all of them landed. */
  flush(): Promise<boolean>;
  watchSaves(listener: (status: SaveStatus) => void): void;
}

export function createProfileStore(device: KeyValueStorage): ProfileStore {
  let unread: readonly string[] = [];
  const read = createReader(device);
  const safeguarded = withIosSafeguards(device);
  const storage = avoiding(safeguarded, (key) => unread.includes(key));
  const reserve = createReserve(safeguarded);
  const listeners: ((status: SaveStatus) => void)[] = [];
  const queue = createWriteQueue(reserve, (status) => listeners.forEach((listener) => listener(status)));

  /** A browser tab must not bring back parts of a profile that another tab has deleted. */
  function change(profileId: string, job: Job): void {
    queue.add(profileId, async () => {
      if (await profileExists(storage, profileId)) await job();
    });
  }

  /** Looks again when its turn comes, since a profile that was being created may be whole by then. */
  function sweep(profileId: string): void {
    queue.add(profileId, async () => {
      if (!(await profileExists(storage, profileId))) await removeProfileKeys(storage, profileId);
    });
  }

  /** Leaves the key alone if another browser tab has written it since it was read. */
  function replace([key, value]: Write, expected: string | null | undefined): void {
    queue.add(ownerOf(key) ?? DEVICE_KEY, async () => {
      const stored = await storage.getItem(key);
      if ((stored ?? '').trim() === (expected ?? '').trim()) await writeInOrder(storage, [[key, value]]);
    });
  }

  function carryOut({ contents, writes, absentIds, data }: OpeningPlan): void {
    const expected = new Map<string, string | null | undefined>(contents);
    for (const write of writes) {
      replace(write, expected.get(write[0]));
      expected.set(...write);
    }
    absentIds.forEach(sweep);
    if (data.players.length > 0) queue.add(DEVICE_KEY, async () => void (await reserve.hold()));
  }

  async function open(catalogue: Catalogue, consent: Consent): Promise<Opened> {
    const reading = await read();
    const plan = planOpening(reading, catalogue, consent);
    if (plan.status !== 'ready') return plan;
    unread = unreadKeys(reading.contents);
    safeguarded.remember(
      reading.contents,
      plan.writes.map(([key]) => key),
    );
    carryOut(plan);
    return plan;
  }

  function savePart(profileId: string, name: PartName, value: unknown): void {
    const part = { ...partNamed(name), profileId, name };
    if (part.kind === 'log') return change(profileId, appendingJob(storage, part, value));
    change(profileId, async () => {
      await writeInOrder(storage, [recordWrite(part, value)]);
      await enterInLedger(storage, profileId, name, 1);
    });
  }

  const writeForDevice = (write: Write): void => queue.add(DEVICE_KEY, () => writeInOrder(storage, [write]));

  return {
    open: (catalogue, consent = 'none') => open(catalogue, consent).catch(() => ({ status: 'corrupt' })),
    async peek(catalogue) {
      const reading = await read().catch(() => undefined);
      const plan = reading && planOpening(reading, catalogue, 'none');
      return plan?.status === 'ready' ? plan.data : undefined;
    },
    dismissReport: () => writeForDevice([REPORT_KEY, undefined]),
    createProfile: (player) => queue.add(player.profile.id, () => writeProfileKeys(storage, player)),
    updateProfile: (profile) => change(profile.id, () => writeInOrder(storage, detailsWrites(profile))),
    // It goes ahead of waiting writes, because on a full disk it is what makes room for them.
    deleteProfile: (id) => queue.supersede(id, () => removeProfileKeys(storage, id)),
    savePart,
    saveAppearance: (appearance) => writeForDevice(deviceWrite(appearance)),
    flush: queue.flush,
    watchSaves: (listener) => void listeners.push(listener),
  };
}

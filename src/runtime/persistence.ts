import { readRecord, writeRecord, type StoredRecord } from '../platform/storedRecords';
import type { AppPlatform } from '../platform/types';
import type { RootState } from '../redux/rootReducer';
import type { StoreAccess } from '../redux/store';
import type { StoredState } from '../redux/storedState';
import { createSerialExecutor } from '../utils/serialExecutor';

const READ_RETRY_INTERVAL_MS = 1_000;

type RecordName = keyof StoredState;

const RECORD_SELECTORS: { [Name in RecordName]: (state: RootState) => StoredState[Name] } = {
  session: state => state.session,
  stateChangeQueue: state => state.stateChangeQueue.entries,
  preferences: state => state.preferences,
  isOnboarding: state => state.onboarding.isInProgress,
  profiles: state => state.snapshot.profiles,
  dogStatus: state => state.snapshot.dogStatus,
  plans: state => state.snapshot.plans,
  messages: state => state.snapshot.messages,
  lastSyncedAt: state => state.connection.lastSyncedAt,
  clockOffsetMs: state => state.connection.clockOffsetMs,
};

const RECORD_NAMES = Object.keys(RECORD_SELECTORS) as RecordName[];
/** The next sync replaces these. Every other record exists only on the device. */
const CACHE_NAMES: RecordName[] = ['profiles', 'dogStatus', 'plans', 'messages'];
const REQUIRED_NAMES = RECORD_NAMES.filter(name => !CACHE_NAMES.includes(name));

export interface Persistence {
  /** Waits until storage is readable, and leaves out a corrupt record. Never rejects. */
  readState(): Promise<Partial<StoredState>>;
  /** Writes the records that have changed. A failed write is reported, and retried next time. */
  flush(): Promise<void>;
  dispose(): void;
}

export function createPersistence(
  { storage, crashReporter }: AppPlatform,
  store: StoreAccess,
): Persistence {
  const runSerially = createSerialExecutor();
  const storedRecords = new Map<RecordName, StoredRecord>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadRecord(name: RecordName) {
    const record = await readRecord(storage, name);
    if (record) {
      storedRecords.set(name, record);
    }
  }

  /** Starting without these records would end the session and overwrite the queue. */
  async function loadRequiredRecords(isRetry = false) {
    try {
      await Promise.all(REQUIRED_NAMES.map(loadRecord));
    } catch (error) {
      if (!isRetry) {
        crashReporter.reportError(error);
      }
      await new Promise<void>(resolve => {
        retryTimer = setTimeout(resolve, READ_RETRY_INTERVAL_MS);
      });
      await loadRequiredRecords(true);
    }
  }

  async function saveRecord(name: RecordName, state: RootState) {
    const { userId } = state.session;
    const record = { userId, data: RECORD_SELECTORS[name](state) };
    const storedRecord = storedRecords.get(name);
    if (storedRecord?.userId === userId && storedRecord.data === record.data) {
      return;
    }
    try {
      await writeRecord(storage, name, record);
      storedRecords.set(name, record);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return {
    async readState() {
      await loadRequiredRecords();
      await Promise.all(CACHE_NAMES.map(name => loadRecord(name).catch(crashReporter.reportError)));
      // Every record names its owner, so a corrupt session record does not orphan the queue.
      const ownerRecord = storedRecords.get('session') ?? storedRecords.get('stateChangeQueue');
      const userId = ownerRecord?.userId ?? null;
      // Records are written one by one, so a crash can leave an earlier user's behind.
      const entries = Array.from(storedRecords)
        .filter(([, record]) => record.userId === userId)
        .map(([name, record]) => [name, record.data]);
      const fallbackSession: StoredState['session'] = {
        status: userId ? 'expired' : 'signedOut',
        userId,
        passwordPrompt: null,
      };
      return { session: fallbackSession, ...Object.fromEntries(entries) };
    },
    flush: () =>
      runSerially(async () => {
        const state = store.getState();
        if (state.session.status !== 'restoring') {
          await Promise.all(RECORD_NAMES.map(name => saveRecord(name, state)));
        }
      }),
    dispose: () => clearTimeout(retryTimer),
  };
}

import type { AppPlatform } from '../platform/types';
import type { RootState } from '../redux/rootReducer';
import type { StoreAccess } from '../redux/store';
import type { StoredState } from '../redux/storedState';
import { createSerialExecutor } from '../utils/serialExecutor';

const FORMAT_VERSION = 1;

type RecordName = keyof StoredState;

interface StoredRecord {
  version: number;
  /** The owner. Records are written one by one, so a crash can leave an earlier user's behind. */
  userId: string | null;
  data: unknown;
}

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

export interface Persistence {
  /** Never rejects: a record that cannot be read is left out. */
  readState(): Promise<Partial<StoredState>>;
  /** Writes the records that have changed. A failed write is reported, and retried next time. */
  flush(): Promise<void>;
}

function getStorageKey(name: RecordName): string {
  return `yardlight.${name}`;
}

export function createPersistence(
  { storage, crashReporter }: AppPlatform,
  store: StoreAccess,
): Persistence {
  const runSerially = createSerialExecutor();
  const storedRecords = new Map<RecordName, StoredRecord>();
  const unreadableNames = new Set<RecordName>();

  async function readRecord(name: RecordName) {
    try {
      const text = await storage.getItem(getStorageKey(name));
      const record: StoredRecord | null = text === null ? null : JSON.parse(text);
      if (record?.version === FORMAT_VERSION) {
        storedRecords.set(name, record);
      }
    } catch {
      unreadableNames.add(name);
      // The original error is left out: a JSON syntax error quotes the stored text.
      crashReporter.reportError(new Error(`Stored record ${name} is unreadable`));
    }
  }

  async function writeRecord(name: RecordName, state: RootState) {
    const { userId } = state.session;
    const record = { version: FORMAT_VERSION, userId, data: RECORD_SELECTORS[name](state) };
    // A read failure can be temporary, so the default value does not overwrite the record.
    if (unreadableNames.delete(name)) {
      storedRecords.set(name, record);
    }
    const storedRecord = storedRecords.get(name);
    if (storedRecord?.userId === userId && storedRecord.data === record.data) {
      return;
    }
    try {
      await storage.setItem(getStorageKey(name), JSON.stringify(record));
      storedRecords.set(name, record);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return {
    async readState() {
      await Promise.all(RECORD_NAMES.map(readRecord));
      // Every record names its owner, so an unreadable session record does not orphan the queue.
      const ownerRecord = storedRecords.get('session') ?? storedRecords.get('stateChangeQueue');
      const userId = ownerRecord?.userId ?? null;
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
          await Promise.all(RECORD_NAMES.map(name => writeRecord(name, state)));
        }
      }),
  };
}

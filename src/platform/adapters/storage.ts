import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** The default instance, unlike one from createAsyncStorage, is excluded from iCloud backups. */
export const storage: KeyValueStorage = AsyncStorage;

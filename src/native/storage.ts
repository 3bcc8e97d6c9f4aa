import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';

// On both platforms `setMany` is one SQLite transaction (a Room `@Transaction`).
export const storage: KeyValueStorage = createAsyncStorage('aisleway');

import {useCategoryChoiceStoreApi} from '@/entities/item/model/categoryChoiceStore';
import {useListStoreApi} from '@/entities/list/model/listStore';
import {useMealStoreApi} from '@/entities/meal/model/mealStore';
import {useCommunityPreferencesStoreApi} from '@/entities/settings/model/communityPreferencesStore';
import {usePreferencesStoreApi} from '@/entities/settings/model/preferencesStore';
import {useEditorDraftStoreApi} from '@/entities/store/model/editorDraftStore';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import {useTripStoreApi} from '@/entities/trip/model/tripStore';
import {usePersistence} from '@/shared/storage/Persistence';

import type {BackupStores} from './backupStores';

export function useBackupStores(): BackupStores {
  return {
    persistence: usePersistence(),
    list: useListStoreApi(),
    layouts: useLayoutStoreApi(),
    editorDraft: useEditorDraftStoreApi(),
    meals: useMealStoreApi(),
    categoryChoices: useCategoryChoiceStoreApi(),
    preferences: usePreferencesStoreApi(),
    communityPreferences: useCommunityPreferencesStoreApi(),
    trips: useTripStoreApi(),
  };
}

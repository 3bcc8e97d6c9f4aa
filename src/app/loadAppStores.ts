import type {StoreApi} from 'zustand';

import {
  createSessionStore,
  type SessionState,
} from '@/entities/account/model/sessionStore';
import {
  createEntitlementStore,
  type EntitlementState,
} from '@/entities/entitlement/model/entitlementStore';
import {
  createCategoryChoiceStore,
  type CategoryChoiceState,
} from '@/entities/item/model/categoryChoiceStore';
import {createListStore, type ListState} from '@/entities/list/model/listStore';
import {createMealStore, type MealState} from '@/entities/meal/model/mealStore';
import {
  createCommunityPreferencesStore,
  type CommunityPreferencesState,
} from '@/entities/settings/model/communityPreferencesStore';
import {
  createPreferencesStore,
  type PreferencesState,
} from '@/entities/settings/model/preferencesStore';
import {
  createEditorDraftStore,
  type EditorDraftState,
} from '@/entities/store/model/editorDraftStore';
import {
  createLayoutStore,
  type LayoutState,
} from '@/entities/store/model/layoutStore';
import {createTripStore, type TripState} from '@/entities/trip/model/tripStore';
import type {Services} from '@/shared/services/Services';
import {
  createPersistence,
  type Persistence,
} from '@/shared/storage/Persistence';

export interface AppStores {
  persistence: Persistence;
  list: StoreApi<ListState>;
  layouts: StoreApi<LayoutState>;
  editorDraft: StoreApi<EditorDraftState>;
  trips: StoreApi<TripState>;
  meals: StoreApi<MealState>;
  categoryChoices: StoreApi<CategoryChoiceState>;
  preferences: StoreApi<PreferencesState>;
  communityPreferences: StoreApi<CommunityPreferencesState>;
  entitlement: StoreApi<EntitlementState>;
  session: StoreApi<SessionState>;
}

/** Reads everything that the list needs. Past trips load afterwards. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const persistence = createPersistence(services.storage);

  return {
    persistence,
    list: await createListStore(persistence, services.clock),
    layouts: await createLayoutStore(persistence),
    editorDraft: await createEditorDraftStore(persistence),
    trips: await createTripStore(persistence),
    meals: await createMealStore(persistence),
    categoryChoices: await createCategoryChoiceStore(persistence),
    preferences: await createPreferencesStore(persistence),
    communityPreferences: await createCommunityPreferencesStore(persistence),
    entitlement: await createEntitlementStore(persistence, services),
    session: createSessionStore(services.tokenStorage),
  };
}

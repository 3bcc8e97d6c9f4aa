import type {ReactElement, ReactNode} from 'react';

import {SessionStoreProvider} from '@/entities/account/model/sessionStore';
import {EntitlementStoreProvider} from '@/entities/entitlement/model/entitlementStore';
import {CategoryChoiceStoreProvider} from '@/entities/item/model/categoryChoiceStore';
import {ListStoreProvider} from '@/entities/list/model/listStore';
import {MealStoreProvider} from '@/entities/meal/model/mealStore';
import {CommunityPreferencesStoreProvider} from '@/entities/settings/model/communityPreferencesStore';
import {PreferencesStoreProvider} from '@/entities/settings/model/preferencesStore';
import {EditorDraftStoreProvider} from '@/entities/store/model/editorDraftStore';
import {LayoutStoreProvider} from '@/entities/store/model/layoutStore';
import {TripStoreProvider} from '@/entities/trip/model/tripStore';
import {PersistenceProvider} from '@/shared/storage/Persistence';

import type {AppStores} from './loadAppStores';

interface AppStoresProviderProps {
  appStores: AppStores;
  children: ReactNode;
}

export function AppStoresProvider({
  appStores,
  children,
}: AppStoresProviderProps): ReactElement {
  return (
    <PersistenceProvider value={appStores.persistence}>
      <ListStoreProvider value={appStores.list}>
        <LayoutStoreProvider value={appStores.layouts}>
          <EditorDraftStoreProvider value={appStores.editorDraft}>
            <TripStoreProvider value={appStores.trips}>
              <MealStoreProvider value={appStores.meals}>
                <CategoryChoiceStoreProvider value={appStores.categoryChoices}>
                  <PreferencesStoreProvider value={appStores.preferences}>
                    <CommunityPreferencesStoreProvider
                      value={appStores.communityPreferences}>
                      <EntitlementStoreProvider value={appStores.entitlement}>
                        <SessionStoreProvider value={appStores.session}>
                          {children}
                        </SessionStoreProvider>
                      </EntitlementStoreProvider>
                    </CommunityPreferencesStoreProvider>
                  </PreferencesStoreProvider>
                </CategoryChoiceStoreProvider>
              </MealStoreProvider>
            </TripStoreProvider>
          </EditorDraftStoreProvider>
        </LayoutStoreProvider>
      </ListStoreProvider>
    </PersistenceProvider>
  );
}

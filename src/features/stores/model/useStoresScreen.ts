import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useLayoutStore} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {useCustomStoreGate} from '@/entities/store/model/useCustomStoreGate';
import {formatCount} from '@/shared/lib/text';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';

import {useStoreActions, type StoreActions} from './useStoreActions';

interface StoresScreenModel {
  ownStores: Store[];
  limitCaption?: string;
  actions: StoreActions;
  createStore(): void;
  resumeDraft(storeId: string): void;
  openPreview(store: Store): void;
  openCommunity(): void;
}

export function useStoresScreen(): StoresScreenModel {
  const navigation = useStackNavigation();
  const plan = usePlan();
  const runWithinStoreLimit = useCustomStoreGate();

  return {
    ownStores: useLayoutStore(state => state.stores),
    limitCaption: plan.allowsFeature('customStores')
      ? undefined
      : `Free plan: ${formatCount(plan.maxCustomStores, 'custom store')}`,
    actions: useStoreActions(),
    createStore: () =>
      runWithinStoreLimit(() => navigation.navigate('StoreEditor', {})),
    resumeDraft: storeId => navigation.navigate('StoreEditor', {storeId}),
    openPreview: store =>
      navigation.navigate('StorePreview', {storeId: store.id}),
    openCommunity: () => navigation.navigate('Home', {screen: 'Community'}),
  };
}

import Download from 'lucide-react-native/icons/download';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ReactElement} from 'react';

import type {Store} from '@/entities/store/model/Store';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';

import {useLayoutImport} from '../model/useLayoutImport';

interface ImportFooterProps {
  recordId: string;
  store: Store;
}

export function ImportFooter({
  recordId,
  store,
}: ImportFooterProps): ReactElement {
  const {isImported, isTodayStore, importStore, openListInStore} =
    useLayoutImport(recordId, store);

  if (!isImported) {
    return <Button icon={Download} label="Import" onPress={importStore} />;
  }
  return (
    <>
      <Banner
        tone="success"
        message={isTodayStore ? 'In My stores, set for today' : 'In My stores'}
      />
      <Button
        icon={ShoppingCart}
        label={isTodayStore ? 'Open my list' : 'Shop here today'}
        onPress={openListInStore}
      />
    </>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {formatCount} from '@/shared/lib/text';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {ListCardSegment} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {ScreenList} from '@/shared/ui/ScreenList';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {SectionHeaderRow} from '@/shared/ui/Section';

import type {ListScreenRow} from '../model/createListRows';
import {useListScreen} from '../model/useListScreen';
import {ListItemRow} from './ListItemRow';
import {ListSheets} from './ListSheets';
import {TodayStoreCard} from './TodayStoreCard';

export function ListScreen(): ReactElement {
  const {colors} = useTheme();
  const model = useListScreen();
  const {route, rows, itemCount, isTripActive, openSheet} = model;
  const hasItems = itemCount > 0;

  const header = (
    <View style={styles.header}>
      <TodayStoreCard
        route={route}
        itemCount={itemCount}
        onPress={() => openSheet({name: 'chooseStore'})}
      />
      {isTripActive && (
        <Banner
          tone="success"
          icon={ShoppingCart}
          message="Trip in progress"
          action={{
            label: 'Cancel trip',
            onPress: () => openSheet({name: 'cancelTrip'}),
          }}
        />
      )}
    </View>
  );

  function renderRow({item: row}: {item: ListScreenRow}): ReactElement {
    return row.type === 'heading' ? (
      <SectionHeaderRow
        title={row.stop?.aisle.name ?? 'Unassigned'}
        caption={formatCount(row.itemCount, 'item')}
        leading={
          <AisleBadge
            color={row.stop?.aisle.color ?? colors.border}
            label={String(row.stop?.number ?? '?')}
          />
        }
      />
    ) : (
      <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <ListItemRow
          item={row.item}
          hasCheckbox={isTripActive}
          onOpenSheet={openSheet}
        />
      </ListCardSegment>
    );
  }

  return (
    <>
      <Screen
        title="My list"
        leading="menu"
        actions={
          hasItems && (
            <IconButton
              variant="header"
              icon={Share2}
              label="Share"
              onPress={model.openShare}
            />
          )
        }
        footer={
          hasItems && (
            <ButtonRow>
              <Button
                variant="secondary"
                icon={Plus}
                label="Add"
                onPress={model.openAdd}
              />
              <Button
                icon={Route}
                label={isTripActive ? 'Resume Trip' : 'Start Trip'}
                onPress={model.startTrip}
              />
            </ButtonRow>
          )
        }>
        {hasItems ? (
          <ScreenList
            data={rows}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            renderItem={renderRow}
            ListHeaderComponent={header}
          />
        ) : (
          <ScreenScrollView>
            {header}
            <EmptyState
              icon={ShoppingBasket}
              title="Add your first item"
              message="Type it, paste a list or snap a photo. Aisleway sorts it by aisle.">
              <Button icon={Plus} label="Add" onPress={model.openAdd} />
            </EmptyState>
          </ScreenScrollView>
        )}
      </Screen>
      <ListSheets model={model} />
    </>
  );
}

const styles = StyleSheet.create({header: {gap: spacing.md}});

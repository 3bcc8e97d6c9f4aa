import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {ListRoute} from '@/entities/route/model/createListRoute';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {spacing} from '@/shared/theme/tokens';
import {BrandMark} from '@/shared/ui/BrandMark';

import type {ListImageLayout} from '../model/layOutListImage';
import {LIST_TITLE, type SharedList} from '../model/SharedList';
import type {CaptureRefs} from '../model/useShareScreen';
import {ImageMap} from './ImageMap';
import {ImageText} from './ImageText';
import {LegendGroup} from './LegendGroup';

export interface ListImageProps extends CaptureRefs {
  list: SharedList;
  route: ListRoute;
  layout: ListImageLayout;
}

/** The exported image: the map with its route, and the items of each stop. */
export const ListImage = memo(function ListImage({
  list,
  route,
  layout: {width, columns},
  imageRef,
  mapRef,
}: ListImageProps): ReactElement {
  const styles = useStyles();

  return (
    <View ref={imageRef} collapsable={false} style={[styles.image, {width}]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <ImageText variant="title" color="onHeader">
            {list.storeName ?? LIST_TITLE}
          </ImageText>
          <ImageText variant="label" color="onHeader">
            {list.summary}
          </ImageText>
        </View>
        <BrandMark size={28} />
        <ImageText variant="strong" color="onHeader">
          Aisleway
        </ImageText>
      </View>
      {route.store && (
        <ImageMap ref={mapRef} store={route.store} route={route} size={width} />
      )}
      {columns && (
        <View style={styles.legend}>
          {columns.map((groups, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {groups.map(group => (
                <LegendGroup
                  key={group.items[0].id}
                  group={group}
                  hasHeading={route.stops.length > 0}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  image: {backgroundColor: colors.card},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    backgroundColor: colors.header,
  },
  title: {flex: 1},
  legend: {flexDirection: 'row', gap: spacing.lg, padding: spacing.xl},
  column: {flex: 1, gap: spacing.lg},
}));

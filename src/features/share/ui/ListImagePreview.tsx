import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {useEffectiveSettings} from '@/entities/entitlement/model/usePlan';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {ListImage, type ListImageProps} from './ListImage';

/** Lays the image out at its own size, in light colors, and scales it to fit. */
export function ListImagePreview(props: ListImageProps): ReactElement {
  const {list, layout} = props;
  const styles = useStyles();
  const {accentColor} = useEffectiveSettings();
  const [frameWidth, setFrameWidth] = useState(0);
  const [imageHeight, setImageHeight] = useState(0);
  const scale = frameWidth / layout.width;

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${list.title}, ${list.summary}`}
      style={[styles.frame, {height: imageHeight * scale}]}
      onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}>
      <View
        style={[styles.image, {width: layout.width, transform: [{scale}]}]}
        onLayout={event => setImageHeight(event.nativeEvent.layout.height)}>
        <ThemeProvider appearance="light" accentColor={accentColor}>
          <ListImage {...props} />
        </ThemeProvider>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    boxShadow: `0 0 0 1px ${colors.border}, 0 4px 12px ${colors.shadow}`,
  },
  image: {position: 'absolute', transformOrigin: 'top', alignSelf: 'center'},
}));

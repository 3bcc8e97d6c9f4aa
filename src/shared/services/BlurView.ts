import type {StyleProp, ViewStyle} from 'react-native';

/** Props of a view that blurs whatever is drawn behind it. */
export interface BlurViewProps {
  colorScheme: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
}

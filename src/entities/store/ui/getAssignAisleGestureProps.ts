import type {PressableProps} from 'react-native';

/** Returns the long-press that opens Assign aisle, and its screen-reader action. */
export function getAssignAisleGestureProps(
  onAssignAisle: () => void,
): Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  return {
    onLongPress: onAssignAisle,
    accessibilityActions: [{name: 'assignAisle', label: 'Assign aisle'}],
    onAccessibilityAction: onAssignAisle,
  };
}

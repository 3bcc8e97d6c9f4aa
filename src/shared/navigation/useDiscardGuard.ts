import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Lets the screen close without a question, once its input is saved. */
  allowRemoval(): void;
}

/** Keeps the screen open while `hasUnsavedInput`, until the user confirms. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({data: {action}}) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(action);
    } else if (navigation.isFocused()) {
      setBlockedAction(action);
    } else {
      // An action that closes several screens stops at this one.
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  return {
    isConfirming: blockedAction !== undefined,
    confirmDiscard() {
      setBlockedAction(undefined);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(undefined),
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}

import {useStackNavigation} from './useStackNavigation';

/** Returns a function that closes Add and every screen that leads on from it. */
export function useFinishAdding(): () => void {
  const navigation = useStackNavigation();

  return function finishAdding() {
    const {routes} = navigation.getState();
    if (routes.some(route => route.name === 'TripMap')) {
      navigation.popTo('TripMap');
    } else {
      navigation.popToTop();
    }
  };
}

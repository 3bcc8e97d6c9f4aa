import {fireEvent, screen} from '@testing-library/react-native';

import {LIST_FORMAT} from '@/entities/list/model/ShoppingList';
import {MEALS_FORMAT} from '@/entities/meal/model/mealStore';

import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTimers, fillField} from './renderApp';

/** Fills a field, then presses the keyboard's Return. */
export async function submitField(label: string, text: string) {
  await fillField(label, text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTimers();
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(screen.getByRole('switch', {name}), 'valueChange', value);
  await advanceTimers();
}

export function getControlLabels(role: string, name?: RegExp) {
  return screen
    .queryAllByRole(role, {name})
    .map(control => control.props.accessibilityLabel);
}

async function readStoredData({storage}: FakeServices, key: string) {
  return JSON.parse((await storage.getItem(key))!).data;
}

export async function readStoredItems(services: FakeServices) {
  return (await readStoredData(services, LIST_FORMAT.key)).items;
}

export async function readStoredMeals(services: FakeServices) {
  return (await readStoredData(services, MEALS_FORMAT.key)).meals;
}

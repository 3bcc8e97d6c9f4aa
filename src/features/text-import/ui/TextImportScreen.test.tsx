import {screen} from '@testing-library/react-native';

import {ACTIVE_TRIP} from '@dev/scenarios/tripScenarios';
import {fillField, pressButton, renderApp} from '@dev/testing/renderApp';

const TEXT_LABEL = 'Your list or recipe';

async function typeText(text, scenario = {stack: [{name: 'Add'}]}) {
  await renderApp(scenario);
  await pressButton('Text');
  await fillField(TEXT_LABEL, text);
}

it.each(['2 onions\neggs', '2 onions\\neggs'])(
  'acceptance 10: reviews %j as Onions (2) and Eggs',
  async text => {
    await typeText(text);

    await pressButton('Review items');

    expect(
      screen.getByRole('button', {name: 'Onions, Produce, 2'}),
    ).toBeVisible();
    expect(
      screen.getByRole('button', {name: 'Eggs, Dairy & Eggs'}),
    ).toBeVisible();
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
  },
);

it('returns to the list after Confirm', async () => {
  await typeText('2 onions\neggs');
  await pressButton('Review items');

  await pressButton('Confirm');

  expect(screen.getByRole('heading', {name: 'My list'})).toBeVisible();
});

it('returns to a trip in progress after Confirm, with its checks', async () => {
  await typeText('capers\neggs', {
    ...ACTIVE_TRIP,
    stack: [{name: 'TripMap'}, {name: 'Add'}],
  });
  await pressButton('Review items');

  await pressButton('Confirm');

  expect(screen.getByText('5 of 16 in the cart')).toBeVisible();
});

it('asks for an item when the text is blank', async () => {
  await typeText(' \n ');

  await pressButton('Review items');

  expect(screen.getByText('Type or paste at least one item')).toBeVisible();
});

it('names the limit as soon as the text passes it', async () => {
  await typeText('x'.repeat(100_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/100,000 characters/);
});

it('keeps the text when the user returns from the review', async () => {
  await typeText('eggs');
  await pressButton('Review items');

  await pressButton('Back');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('eggs');
});

it('asks before discarding the text', async () => {
  await typeText('eggs');

  await pressButton('Back');

  expect(screen.getByText('Discard this text?')).toBeVisible();
});

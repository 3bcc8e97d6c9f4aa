import {fireEvent, screen} from '@testing-library/react-native';
import {Appearance} from 'react-native';

import {createTheme} from '@/shared/theme/createTheme';
import {FREE_SETTINGS, PRO_SETTINGS} from '@dev/scenarios/settingsScenarios';
import {
  advanceTimers,
  createScenarioServices,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const LAPSED_SETTINGS = {...PRO_SETTINGS, modes: {billing: 'lapsed'}};

function getCheckedLabels() {
  return screen
    .getAllByRole(/^(radio|switch)$/, {checked: true})
    .map(({props}) => props.accessibilityLabel ?? props['aria-label'])
    .map(label => label.split(', ')[0]);
}

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

async function setAutoStaples(value) {
  await fireEvent(screen.getByRole('switch'), 'valueChange', value);
  await advanceTimers();
}

describe('feedback', () => {
  it('is the first control below the header', async () => {
    await renderApp(FREE_SETTINGS);

    expect(screen.getAllByRole('button')[1]).toHaveAccessibleName(
      /^Send feedback, /,
    );
  });

  it('drafts an email with the app version and no list data', async () => {
    const {links} = await renderApp(FREE_SETTINGS);
    const openMailDraft = jest.spyOn(links, 'openMailDraft');

    await pressButton('Send feedback');

    expect(openMailDraft).toHaveBeenCalledWith({
      to: 'support@aisleway.example',
      subject: 'Aisleway feedback',
      body: '\n\nAisleway 1.0 (1), Development',
    });
  });

  it('offers the share sheet when there is no mail app', async () => {
    const {links, sharing} = await renderApp(FREE_SETTINGS);
    jest.spyOn(links, 'openMailDraft').mockRejectedValue(new Error());
    const shareText = jest.spyOn(sharing, 'shareText');

    await pressButton('Send feedback');
    await pressButton('Use another app');

    expect(shareText).toHaveBeenCalledWith({
      title: 'Aisleway feedback',
      message: expect.stringContaining('support@aisleway.example'),
    });
  });
});

describe('appearance', () => {
  it('applies the dark theme to the screens', async () => {
    await renderApp(FREE_SETTINGS);

    await pressControl('radio', 'Dark');

    expect(getHeading('Appearance')).toHaveStyle({color: '#F1F5F7'});
  });

  it('applies the dark theme to the keyboard and system dialogs', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp(FREE_SETTINGS);

    await pressControl('radio', 'Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('applies a free accent color to other screens after a relaunch', async () => {
    const services = await renderApp(FREE_SETTINGS);

    await pressControl('radio', 'Blueberry');
    await relaunchApp(services);

    expect(screen.getByRole('button', {name: 'Start Trip'})).toHaveStyle({
      backgroundColor: createTheme('light', '#2059C4').colors.accent,
    });
  });

  it('lets a subscriber mix an accent color', async () => {
    await renderApp({...PRO_SETTINGS, settings: {accentColor: '#FF0000'}});
    await pressButton('Custom colour');

    await fireEvent(
      screen.getByLabelText('Colour wheel'),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    );
    await pressButton('Done');

    expect(screen.getByText('Your own, #FF4000')).toBeVisible();
  });

  it('changes the app icon', async () => {
    const {appIconSwitcher} = await renderApp(PRO_SETTINGS);
    const setIcon = jest.spyOn(appIconSwitcher, 'setIcon');

    await pressControl('radio', 'Citrus icon');

    expect(setIcon).toHaveBeenLastCalledWith('citrus');
    expect(getCheckedLabels()).toContain('Citrus icon');
  });

  it('keeps the app icon and says so when the phone refuses the change', async () => {
    const {appIconSwitcher} = await renderApp(PRO_SETTINGS);
    jest.spyOn(appIconSwitcher, 'setIcon').mockRejectedValue(new Error());

    await pressControl('radio', 'Citrus icon');

    expect(screen.getByText(/couldn't change the app icon/)).toBeVisible();
    expect(getCheckedLabels()).toContain('Midnight icon');
  });
});

describe('Pro settings', () => {
  it.each([
    ['radio', 'Plum', 'Premium accent colours'],
    ['button', 'Custom colour', 'Premium accent colours'],
    ['radio', 'Berry icon', 'Alternate app icons'],
    ['radio', 'Cold last', 'Advanced routes'],
  ])(
    'sends a free user from %s %s to the Paywall',
    async (role, name, expectedHeading) => {
      await renderApp(FREE_SETTINGS);

      await pressControl(role, name);

      expect(getHeading(expectedHeading)).toBeVisible();
    },
  );

  it('sends a free user from the staples switch to the Paywall', async () => {
    await renderApp(FREE_SETTINGS);

    await setAutoStaples(true);

    expect(getHeading('Automatic staples')).toBeVisible();
  });

  it('lets a subscriber turn automatic staples on', async () => {
    await renderApp({...FREE_SETTINGS, isPro: true});

    await setAutoStaples(true);

    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('a lapse of Pro', () => {
  it('falls back to the free settings', async () => {
    await renderApp(LAPSED_SETTINGS);

    expect(getCheckedLabels()).toEqual([
      'System',
      'Basil',
      'Classic icon',
      'Aisle order',
    ]);
  });

  it('says that the Pro settings are saved', async () => {
    await renderApp(LAPSED_SETTINGS);

    expect(screen.getByText(/^Your Pro settings are saved/)).toBeVisible();
  });

  it('keeps a free accent color', async () => {
    await renderApp({...LAPSED_SETTINGS, settings: {accentColor: '#3F5666'}});

    expect(getCheckedLabels()).toContain('Slate');
  });

  it('remembers the Pro settings across a relaunch', async () => {
    const services = await renderApp(LAPSED_SETTINGS);
    await pressControl('radio', 'Dark');
    await relaunchApp(services, LAPSED_SETTINGS);

    await pressButton('Free plan');
    await pressButton('Subscribe');
    await pressButton('Back');

    expect(getCheckedLabels()).toEqual([
      'Dark',
      'Plum',
      'Midnight icon',
      'Cold last',
      'Add staples automatically',
    ]);
  });

  it('resets the launcher icon, and restores it with Pro', async () => {
    const services = createScenarioServices(LAPSED_SETTINGS);
    const setIcon = jest.spyOn(services.appIconSwitcher, 'setIcon');
    await renderApp({stack: [{name: 'Paywall'}]}, services);

    await pressButton('Subscribe');

    expect(setIcon.mock.calls.flat().slice(-2)).toEqual([
      'default',
      'midnight',
    ]);
  });
});

it.each([
  ['Account', /account/i],
  ['Community guidelines', /guidelines/i],
  ['Backup', /backup/i],
  ['Privacy', /privacy/i],
])('opens the %s screen', async (label, expectedTitle) => {
  await renderApp(FREE_SETTINGS);

  await pressButton(label);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
});

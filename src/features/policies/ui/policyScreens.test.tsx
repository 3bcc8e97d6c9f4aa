import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '@dev/testing/renderApp';

it.each(['Guidelines', 'Privacy'])(
  '%s opens a mail draft to support',
  async name => {
    const {links, config} = await renderApp({stack: [{name}]});
    const mailSpy = jest.spyOn(links, 'openMailDraft');

    await pressButton('Questions? Write to us');

    expect(mailSpy).toHaveBeenCalledWith(
      expect.objectContaining({to: config.supportEmail}),
    );
  },
);

it('gives the support address when there is no mail app', async () => {
  const {links} = await renderApp({stack: [{name: 'Privacy'}]});
  jest
    .spyOn(links, 'openMailDraft')
    .mockRejectedValue(new Error('No handler for mailto:.'));

  await pressButton('Questions? Write to us');

  expect(screen.getByText(/^No mail app found/)).toBeVisible();
});

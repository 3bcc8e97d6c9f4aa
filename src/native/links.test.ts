import {Linking} from 'react-native';

import {links} from './links';

const DRAFT = {to: 'help@example.com', subject: 'Q&A?', body: '\n100% é#'};

it('percent-encodes the subject and body of a mail draft', async () => {
  await links.openMailDraft(DRAFT);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:help@example.com?subject=Q%26A%3F&body=%0A100%25%20%C3%A9%23',
  );
});

it('rejects when no app handles mail', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openMailDraft(DRAFT)).rejects.toThrow('No Activity found');
});

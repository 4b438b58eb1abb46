import { Share } from 'react-native';

import { shareLink } from '../shareLink';

test('puts the link in the message, because Android ignores the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareLink('https://example.edu/join?code=ABCD2345', 'Join my class:');

  expect(share).toHaveBeenCalledWith({
    message: 'Join my class: https://example.edu/join?code=ABCD2345',
  });
});

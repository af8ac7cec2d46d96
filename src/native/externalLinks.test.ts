import {Linking, Platform} from 'react-native';

import {createExternalLinks} from './externalLinks';

it.each(['ios', 'android'])('reports the %s platform', platform => {
  Platform.OS = platform;

  expect(createExternalLinks().platform).toBe(platform);
});

it('reports an app that is not installed', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await createExternalLinks().canOpenUrl('waze://')).toBe(false);
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(createExternalLinks().openUrl('waze://')).rejects.toThrow('Unable to open URL');
});

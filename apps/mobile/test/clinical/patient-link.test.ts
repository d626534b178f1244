import { Linking } from 'react-native';
import { onLaunchNote } from '@/platform/launch-note';

test('a phone takes the MRN of the link that opened it, and of each later one', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('clinicphotos://open#mrn=00123');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const heard: string[] = [];
  await new Promise((first) => onLaunchNote('mrn', (mrn) => first(heard.push(mrn))));
  for (const url of ['clinicphotos://open', 'clinicphotos://open#mrn=A%2D1']) listen.mock.calls[0]?.[1]({ url });
  expect(heard).toEqual(['00123', 'A-1']);
});

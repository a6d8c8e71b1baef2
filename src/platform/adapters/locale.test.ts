import { getTimeZone } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('follows a time zone change while the app runs', () => {
  getTimeZone.mockReturnValueOnce('America/Los_Angeles').mockReturnValueOnce('Europe/Berlin');
  locale.getTimeZone();

  expect(locale.getTimeZone()).toBe('Europe/Berlin');
});

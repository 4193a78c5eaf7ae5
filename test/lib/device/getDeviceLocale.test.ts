import { getDeviceLocale } from '@/lib/device/getDeviceLocale';

const mockGetLocales = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

const GERMAN = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

it('returns the first preferred locale', () => {
  mockGetLocales.mockReturnValue([GERMAN, { ...GERMAN, languageTag: 'en-GB' }]);

  expect(getDeviceLocale()).toEqual(GERMAN);
});

it.each(['.', '٫', null])('maps the decimal separator %p to a point', (decimalSeparator) => {
  mockGetLocales.mockReturnValue([{ ...GERMAN, decimalSeparator }]);

  expect(getDeviceLocale().decimalSeparator).toBe('.');
});

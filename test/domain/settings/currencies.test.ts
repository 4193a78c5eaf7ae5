import { getCurrency, searchCurrencies } from '@/domain/settings/currencies';

function searchCodes(query: string, currentCode = 'EUR') {
  return searchCurrencies(query, currentCode).map(({ code }) => code);
}

describe('searchCurrencies', () => {
  it('lists the current currency first, once', () => {
    const codes = searchCodes('', 'SEK');

    expect([codes.indexOf('SEK'), codes.lastIndexOf('SEK')]).toEqual([0, 0]);
  });

  it.each([
    ['chf', 'CHF'],
    ['Poland', 'PLN'],
    ['  british  pound ', 'GBP'],
    ['uk', 'GBP'],
    ['us dollar', 'USD'],
    ['dollar', 'USD'],
    ['new zealand', 'NZD'],
  ])('ranks the expected currency first for "%s"', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it.each(['XAU', 'XTS', 'XXX', 'USN', 'CHE'])('omits %s, which no customer pays in', (code) => {
    expect(searchCodes('')).not.toContain(code);
  });

  it.each(['XAF', 'XCD', 'XOF', 'XPF'])('lists the regional currency %s', (code) => {
    expect(searchCodes('')).toContain(code);
  });
});

it('names a currency that is newer than the list by its code', () => {
  expect(getCurrency('QQQ').name).toBe('QQQ');
});

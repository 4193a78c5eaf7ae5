import { createEmailUrl, parsePhoneNumber } from '@/domain/job/contactLinks';

describe('parsePhoneNumber', () => {
  it.each([
    ['07700 900123', '07700900123'],
    ['+44 (0)20 7946-0958', '+442079460958'],
    ['(555) 010.0199 ext. 12', '5550100199'],
    ['030/123456', '030123456'],
    ['030 / 123456', '030123456'],
    ['07700 900123 / 01632 960123', '07700900123'],
    ['٠٥٠١٢٣', '050123'],
    ['0123;postd=99?body=x', '0123'],
    ['ask reception', null],
  ])('reads "%s" as %s', (phone, expected) => {
    expect(parsePhoneNumber(phone)).toBe(expected);
  });
});

describe('createEmailUrl', () => {
  it('escapes characters that would add a header', () => {
    expect(createEmailUrl('a?bcc=b&c@example.com')).toBe('mailto:a%3Fbcc%3Db%26c@example.com');
  });
});

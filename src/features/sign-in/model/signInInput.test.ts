import {getPhonePattern, parseCode, parsePhone} from './signInInput';

describe('parsePhone', () => {
  it.each([
    ['the national format', '07700000001'],
    ['the national format without its zero', '7700000001'],
    ['the international format', '+9647700000001'],
    ['the international format with the national zero', '+964 0770 000 0001'],
    ['the 00 prefix', '009647700000001'],
    ['spaces and dashes', ' 0770-000 0001 '],
    ['Arabic-Indic digits', '٠٧٧٠٠٠٠٠٠٠١'],
    ['Persian digits', '۰۷۷۰۰۰۰۰۰۰۱'],
    ['a pasted contact with direction marks', '\u202a+964 770 000 0001\u202c'],
  ])('converts %s to E.164', (_format, text) => {
    expect(parsePhone(text, 'IQ')).toBe('+9647700000001');
  });

  it('keeps the country of a foreign number', () => {
    expect(parsePhone('00962790000001', 'IQ')).toBe('+962790000001');
  });

  it.each(['', 'courier', '0770', '0770000000100000'])('rejects %p', text => {
    expect(parsePhone(text, 'IQ')).toBeUndefined();
  });
});

describe('getPhonePattern', () => {
  it('keeps the mobile prefix and masks the other digits', () => {
    expect(getPhonePattern('IQ')).toBe('07XX XXX XXXX');
  });
});

describe('parseCode', () => {
  it.each([
    ['Arabic-Indic digits', '٤٨٢٩١٣'],
    ['Persian digits', '۴۸۲۹۱۳'],
    ['a pasted message', 'Your code is 482 913'],
    ['a seventh digit', '4829137'],
  ])('returns six ASCII digits for %s', (_format, text) => {
    expect(parseCode(text)).toBe('482913');
  });
});

import { domainToASCII } from 'node:url';
import { expect, it } from 'vitest';
import { cleanEmail, isEmail, readableEmail } from './email.ts';

it.each(['müller.example', 'MÜLLER.example', 'mu\u0308ller.example', 'straße.de', '例え。テスト'])(
  'spells the domain %s as a browser does',
  (domain) => {
    expect(isEmail(`max@${domain}`)).toBe(true);
    expect(cleanEmail(`max@${domain}`)).toBe(`max@${domainToASCII(domain)}`);
  },
);

it('reads a full-width address as the plain one', () => {
  expect(cleanEmail('\u3000Ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ')).toBe('ana@example.com');
});

it.each(['a@b.example@müller.example', 'a@exam\u200bple.com', 'ａ＠ｂ．ｃｏ，ｃ＠ｄ．ｃｏ'])(
  'refuses %j',
  (typed) => expect(isEmail(typed)).toBe(false),
);

it.each([
  'max@müller.example',
  'ana@例え.テスト',
  'ana@example.com',
  'a@xn--0.example',
  'a@xn--a.example',
])('shows %s as it was typed', (typed) => expect(readableEmail(cleanEmail(typed))).toBe(typed));

import { expect, it } from 'vitest';
import { translationFault } from './catalog-faults.mts';

const BAGS = '{n, plural, =0 {No bags} one {One bag} other {# bags}} for <0>{name}</0>';

it.each([
  ['de', '<0>{name}</0>: {n, plural, =0 {nichts} one {# Tüte} other {# Tüten}}'],
  ['ja', '<0>{name}</0>の{n, plural, =0 {袋なし} other {#袋}}'],
  ['es', '{n, plural, =0 {nada} one {una} many {# de bolsas} other {# bolsas}} <0>{name}</0>'],
])('takes the order and plural forms that %s needs', (language, translation) => {
  expect(translationFault(BAGS, translation, language)).toBeUndefined();
});

it.each([
  ['', 'is missing'],
  ['{n, plural, =0 {a} one {b} other {#}} <0>{Name}</0>', 'lacks {name}'],
  ['{n, plural, =0 {a} one {b} other {#}} {name}', 'lacks <0>'],
  ['{n, plural, =0 {a} other {#}} <0>{name}</0>', 'lacks {n, plural, one}'],
  ['{n, plural, one {b} other {#}} <0>{name}</0>', 'lacks {n, plural, 0}'],
  ['{n, plural, =0 {a} one {b} other {c}} <0>{name}</0>', 'lacks #'],
  ['{n, plural, =0 {a} one {b} other {#}} <0>{name}</0> {day}', 'has {day}'],
  ['{n, plural, =0 {a} one {b} other {#} <0>{name}</0>', 'is not valid ICU'],
])('refuses "%s" in German: it %s', (translation, fault) => {
  expect(translationFault(BAGS, translation, 'de')).toContain(fault);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAddress } from '../../domain/address.js';

const email = (value) => ({ kind: 'email', value });
const phone = (value) => ({ kind: 'phone', value });
const invalid = { problem: 'addressInvalid' };
const needsCode = { problem: 'countryCodeNeeded' };

const CASES = [
  [' Salma.Ali+farm@Example.COM ', 'SA', email('salma.ali+farm@example.com')],
  ['\u200fsalma٢٤@example.com\u200e', null, email('salma24@example.com')],
  ['salma @example. com', null, email('salma@example.com')],
  ['salma ali@example.com', null, invalid],
  ['salma@example', null, invalid],
  ['salma@example.com, omar@example.com', null, invalid],
  ['salma@example.com\nBcc: omar', null, invalid],
  ['Salma <salma@example.com>', null, invalid],
  [`${'a'.repeat(250)}@example.com`, null, invalid],
  ['+966 50 123 4567', null, phone('+966501234567')],
  ['00966501234567', 'US', phone('+966501234567')],
  ['+966 (0) 50–123–4567', 'EG', phone('+966501234567')],
  ['\u202a+966 50 123 4567\u202c', null, phone('+966501234567')],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'SA', phone('+966501234567')],
  ['966501234567', 'SA', phone('+966501234567')],
  ['۰۳۰۰-۱۲۳۴۵۶۷', 'PK', phone('+923001234567')],
  ['01001234567', 'EG', phone('+201001234567')],
  ['06.12.34.56.78', 'MA', phone('+212612345678')],
  ['0791 234 5678', 'IQ', phone('+9647912345678')],
  ['0501234567', null, needsCode],
  ['0501234567', '001', needsCode],
  ['03001234567', 'SA', needsCode],
  ['+966 50 123', 'SA', invalid],
  ['call 0501234567', 'SA', invalid],
  ['123', 'SA', invalid],
  ['', 'SA', invalid],
  [null, 'SA', invalid],
];

for (const [text, country, expected] of CASES) {
  test(`${JSON.stringify(text).slice(0, 50)} in ${country} is ${expected.value ?? expected.problem}`, () => {
    assert.deepEqual(parseAddress(text, country), expected);
  });
}

test('the server, with no country, reads an address as the phone did', () => {
  for (const [, , address] of CASES.filter(([, , { value }]) => value)) {
    assert.deepEqual(parseAddress(address.value), address);
  }
});

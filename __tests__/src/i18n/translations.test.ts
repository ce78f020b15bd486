import { readdirSync, readFileSync } from 'node:fs';
import { i18n, resolveLocale } from '@/src/i18n/i18n';
import { de } from '@/src/i18n/translations/de';
import { en } from '@/src/i18n/translations/en';

const entries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
  );

const placeholders = (tree) =>
  Object.fromEntries(
    entries(tree).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );

test('German has the same keys and placeholders as English', () => {
  expect(placeholders(de)).toEqual(placeholders(en));
});

test('every message that a service or validator names has a text', () => {
  const named = ['services', 'src/db', 'src/utils', 'src/validators']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => file.endsWith('.ts'))
    .flatMap(
      (file) =>
        readFileSync(file, 'utf8').match(
          new RegExp(`(?<=')(${Object.keys(en).join('|')})\\.[\\w.]+(?=')`, 'g'),
        ) ?? [],
    )
    .filter((key) => !/\.(db|json|csv)$/.test(key));
  expect(named.length).toBeGreaterThan(5);
  expect(named.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('the locale keeps the device region when it speaks the language', () => {
  expect(resolveLocale('system', ['fr-FR', 'de-AT'])).toBe('de-AT');
  expect(resolveLocale('system', ['fr-FR'])).toBe('en');
  expect(resolveLocale('de', ['en-US'])).toBe('de');
});

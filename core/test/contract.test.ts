import { describe, expect, test } from 'vitest';
import { ROUTE_TABLE } from '../src/api/route-table';
import { LANGUAGES } from '../src/i18n/language';
import { REFUSAL_CATALOG } from '../src/refusals/catalog';
import { formatRefusal } from '../src/refusals/refusal';

const PLACEHOLDER_PATTERN = /\{\{(\w+)(?:, (\w+))?\}\}/g;
const SAMPLE_FIGURES = {
  text: 'Toko Kenari',
  rupiah: 1_500_000,
  number: 12,
  percent: '0.75',
  date: '2027-01-07',
  month: '2027-01',
  time: '2027-01-07T03:00:00.000Z',
  datetime: '2027-01-07T03:00:00.000Z',
};

/** Returns the entries of every object that `modules` export under a name ending in `suffix`. */
function listExportedEntries(modules, suffix) {
  return Object.values(modules)
    .flatMap((module) => Object.entries(module))
    .filter(([exportName]) => exportName.endsWith(suffix))
    .flatMap(([, definitions]) => Object.entries(definitions));
}

/** Returns the keys whose value in `mergedTable` is missing or comes from another feature. */
function listShadowedKeys(entries, mergedTable) {
  return entries.filter(([key, value]) => mergedTable[key] !== value).map(([key]) => key);
}

describe('routes', () => {
  test('names are unique across features', () => {
    const entries = listExportedEntries(
      import.meta.glob('../src/*/*routes.ts', { eager: true }),
      'Routes',
    );
    expect(entries.length).toBeGreaterThanOrEqual(Object.keys(ROUTE_TABLE).length);
    expect(listShadowedKeys(entries, ROUTE_TABLE)).toEqual([]);
  });

  test('every path parameter has a schema', () => {
    for (const { path, params } of Object.values(ROUTE_TABLE))
      expect(Object.keys(params?.shape ?? {}), path).toEqual(path.match(/(?<=:)\w+/g) ?? []);
  });
});

describe('refusals', () => {
  test('codes are unique across features', () => {
    const modules = import.meta.glob(['../src/*/refusals.ts', '../src/refusals/common.ts'], {
      eager: true,
    });
    const entries = listExportedEntries(modules, 'Refusals');
    expect(listShadowedKeys(entries, REFUSAL_CATALOG)).toEqual([]);
    expect(entries).toHaveLength(Object.keys(REFUSAL_CATALOG).length);
  });

  test('both languages have the same placeholders', () => {
    for (const [code, { en, id }] of Object.entries(REFUSAL_CATALOG))
      expect(new Set(id.match(PLACEHOLDER_PATTERN)), code).toEqual(
        new Set(en.match(PLACEHOLDER_PATTERN)),
      );
  });

  test('none is left untranslated', () => {
    expect(Object.values(REFUSAL_CATALOG).filter(({ en, id }) => !id || en === id)).toEqual([]);
  });

  test.each(LANGUAGES)('every one renders in %s', (language) => {
    for (const [code, definition] of Object.entries(REFUSAL_CATALOG)) {
      const placeholders = [...definition[language].matchAll(PLACEHOLDER_PATTERN)];
      const figures = Object.fromEntries(
        placeholders.map(([, name, format = 'text']) => [name, SAMPLE_FIGURES[format]]),
      );
      expect(Object.values(figures), code).not.toContain(undefined);
      expect(formatRefusal({ code, figures }, language), code).not.toMatch(
        /[{}]|undefined|NaN|Invalid date/,
      );
    }
  });
});

import fc from 'fast-check';
import { createMatcher, createMatcherInSlices } from '@/src/utils/search/matcher';

const NAMES = [
  'Pull-up',
  'Bench press',
  'Incline bench press',
  'Hähnchenbrust',
  'Crème fraîche',
  'Cherry',
  'Beef',
  'Beer',
  'Deadlift',
];
const options = { textsOf: (name) => [name] };
const matcher = createMatcher(NAMES, options);

test.each([
  ['pullup', 'Pull-up'],
  ['pull ups', 'Pull-up'],
  ['dead lift', 'Deadlift'],
  ['press bench', 'Bench press'],
  ['bnech pres', 'Bench press'],
  ['inc be', 'Incline bench press'],
  ['haehnchen', 'Hähnchenbrust'],
  ['brust', 'Hähnchenbrust'],
  ['creme fraiche', 'Crème fraîche'],
  ['cherries', 'Cherry'],
  ['organic cherry', 'Cherry'],
])('"%s" finds %s first', (query, name) => {
  expect(matcher.search(query)[0]).toBe(name);
});

test.each(['', ' ', '(*', 'zzzz'])('"%s" finds nothing', (query) => {
  expect(matcher.search(query)).toEqual([]);
});

test('a boost reorders matches, and a known word is not read as a typo', () => {
  const boosted = createMatcher(NAMES, {
    ...options,
    boostOf: (name) => (/Incline|Beef/.test(name) ? 5 : 0),
  });
  expect(boosted.search('bench')).toEqual(['Incline bench press', 'Bench press']);
  expect(boosted.search('beer')).toEqual(['Beer']);
});

test('a limit keeps the best, and building in slices changes nothing', async () => {
  const many = Array.from({ length: 3000 }, (_, at) => `${NAMES[at % NAMES.length]} ${at}`);
  const ranked = { ...options, boostOf: (name) => Number(name.split(' ').pop()) / 100 };
  const [whole, sliced] = [createMatcher(many, ranked), await createMatcherInSlices(many, ranked)];
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.constantFrom('b', 'bench', 'chery')),
      fc.integer({ min: 1, max: 20 }),
      (query, limit) => {
        const scores = (matches) => matches.map(({ score }) => score);
        expect(scores(sliced.match(query, limit))).toEqual(scores(whole.match(query).slice(0, limit)));
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

import { buildSearchIndex, searchSounds } from '../soundSearch';

const index = buildSearchIndex([
  {
    title: 'Prolapse',
    synonyms: ['MR with click'],
    group: 'Clicks',
    listenFor: 'Starts at the mitral valve.',
  },
  {
    title: 'Mitral regurgitation',
    synonyms: ['MR'],
    group: 'Systolic murmurs',
    listenFor: 'Level.',
  },
  { title: 'Still’s murmur', synonyms: [], group: 'Innocent murmurs', listenFor: 'Musical.' },
  {
    title: 'Fine crackles',
    synonyms: ['rales'],
    group: 'Crackles',
    listenFor: 'Late in the breath.',
  },
]);

test.each([
  ['a synonym', 'rales', ['Fine crackles']],
  ['an exact abbreviation first', 'MR', ['Mitral regurgitation', 'Prolapse']],
  ['a title before other text', 'mitral', ['Mitral regurgitation', 'Prolapse']],
  ['word prefixes in any order', 'reg mit', ['Mitral regurgitation']],
  ['regardless of case and accents', 'RÂLES', ['Fine crackles']],
  ['regardless of apostrophes', "still's", ['Still’s murmur']],
  ['a plural', 'murmurs', ['Still’s murmur', 'Mitral regurgitation']],
  ['nothing inside a word', 'itral', []],
  ['nothing for another script', '心音', []],
])('matches %s', (_description, query, expectedTitles) => {
  expect(searchSounds(index, query).map((sound) => sound.title)).toEqual(expectedTitles);
});

test('a blank query returns every sound in order', () => {
  expect(searchSounds(index, ' ')).toEqual(index.map((entry) => entry.sound));
});

test('a title that negates the query ranks after one that names it', () => {
  const sounds = ['Click without murmur', 'Flow murmur'].map((title) => ({
    title,
    synonyms: [],
    group: '',
    listenFor: '',
  }));
  expect(searchSounds(buildSearchIndex(sounds), 'murmur')[0].title).toBe('Flow murmur');
});

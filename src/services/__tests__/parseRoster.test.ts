import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';

import { parseRoster } from '../parseRoster';

const STUDENTS = [
  { email: 'student1@example.edu', name: 'José Exemplo' },
  { email: 'student2@example.edu', name: 'Zoë Beispiel' },
  { email: 'student3@example.edu', name: "Ana O'Sample" },
];

const parseFile = (fileName) => parseRoster(readFileSync(join(__dirname, 'rosters', fileName)));
const parseText = (text) => parseRoster(Buffer.from(text));
const buildLines = (count) =>
  Array.from({ length: count }, (_, index) => `s${index}@example.edu,S`).join('\n');

test.each([
  'brightspace.csv',
  'clean.csv',
  'excel-utf16-tab.txt',
  'excel-utf8-bom.csv',
  'excel-windows-1252-semicolon.csv',
  'moodle-participants.csv',
  'no-header.csv',
  'title-above-header.csv',
])('%s gives the three students', (fileName) => {
  expect(parseFile(fileName)).toMatchObject({ validRows: STUDENTS, invalidRows: [], error: null });
});

test('reports an invalid email and a duplicate with their lines', () => {
  expect(parseFile('invalid-and-duplicate.csv')).toMatchObject({
    validRows: STUDENTS,
    invalidRows: [
      { lineNumber: 5, reason: 'invalid_email', value: 'student4@' },
      { lineNumber: 6, reason: 'duplicate', firstLineNumber: 2 },
    ],
  });
});

test('lists the columns of a file without emails', () => {
  expect(parseFile('blackboard-no-email.csv')).toEqual({
    validRows: [],
    invalidRows: [],
    error:
      'This roster has no email column. Its columns are: Last Name, First Name, Username, Student ID.',
  });
});

test.each(['moodle-participants.csv', 'brightspace.csv'])(
  '%s keeps student IDs as text',
  (fileName) => {
    expect(parseFile(fileName).validRows.map(({ studentId }) => studentId)).toEqual([
      '001',
      '002',
      '003',
    ]);
  },
);

test('keeps the group', () => {
  expect(parseFile('moodle-participants.csv').validRows[0].groupName).toBe('A, G1');
});

test.each([
  ['an email column under another title', 'Student,SIS Login ID\nAna Silva,ana@example.edu'],
  [
    'a second column of addresses',
    'Advisor email,Name,Email\nprof@example.edu,Ana Silva,ana@example.edu',
  ],
  ['an address in the title', 'Teacher,prof@example.edu\nemail,name\nana@example.edu,Ana Silva'],
  ['a German header', 'Vorname;Name;E-Mail-Adresse\nAna;Silva;ana@example.edu'],
  ['a title and no header', 'Year 2\nana@example.edu,Ana Silva'],
  ['split names and no header', '17,Ana,Silva,ana@example.edu'],
  ['a delimiter hint', 'sep=;\nana@example.edu;Ana Silva'],
  ['a code fence', '```csv\nemail,name\nana@example.edu,Ana Silva\n```'],
  ['a repeated header', 'email,name\nana@example.edu,Ana Silva\nemail,name'],
  ['classic Mac line ends', 'email,name\rana@example.edu,Ana Silva\r'],
  ['a mailto link', 'email,name\nmailto:ana@example.edu,Ana Silva'],
  ['a mail recipient', 'Ana Silva <ana@example.edu>'],
  [
    'invisible characters',
    'email,name\n\u200bana@example.edu\u00a0,\u001b[32mAna\u00a0Silva\u001b[0m',
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseText(text)).toMatchObject({
    validRows: [{ email: 'ana@example.edu', name: 'Ana Silva' }],
    invalidRows: [],
  });
});

test.each([
  ['Outlook', 'Silva, Ana <ana@example.edu>; Li, Ben <ben@example.edu>'],
  ['Gmail', '"Silva, Ana" <ana@example.edu>, "Li, Ben" <ben@example.edu>'],
])('reads the recipients copied from %s', (_mailApp, text) => {
  expect(parseText(text).validRows).toMatchObject([
    { email: 'ana@example.edu', name: 'Silva, Ana' },
    { email: 'ben@example.edu', name: 'Li, Ben' },
  ]);
});

test('reads every address of a list that wraps onto a second line', () => {
  const { validRows } = parseText('a@example.edu, b@example.edu,\nc@example.edu d@example.edu');

  expect(validRows.map(({ lineNumber }) => lineNumber)).toEqual([1, 1, 2, 2]);
});

test.each([
  ['quoted addresses on one line', '"a@example.edu","b@example.edu"'],
  ['quoted recipients on one line', '"Ana <a@example.edu>","Ben <b@example.edu>"'],
  ['an advisor column', 'a@example.edu,prof@example.edu\nb@example.edu,prof@example.edu'],
  ['a spaced advisor column', 'a@example.edu, prof@example.edu\nb@example.edu, prof@example.edu'],
  ['a partly empty advisor column', 'a@example.edu,\nb@example.edu,prof@example.edu'],
  [
    'a quoted advisor column',
    '"a@example.edu","prof@example.edu"\n"b@example.edu","prof@example.edu"',
  ],
])('reads the students of a headerless file with %s', (_description, text) => {
  expect(parseText(text)).toMatchObject({
    validRows: [{ email: 'a@example.edu' }, { email: 'b@example.edu' }],
    invalidRows: [],
  });
});

test('reads named recipients from several lines', () => {
  const text = 'Ana <a@example.edu>; Ben <b@example.edu>\nCy <c@example.edu>';

  expect(parseText(text).validRows.map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Cy']);
});

test('asks for a comma between an address and its name', () => {
  expect(parseText('ana@example.edu Ana Silva').error).toMatch(/Put a comma between/);
});

test('reads each address of a one-line list', () => {
  expect(parseText('a@example.edu; b@example.edu').validRows.map(({ email }) => email)).toEqual([
    'a@example.edu',
    'b@example.edu',
  ]);
});

test('counts blank lines and line breaks inside cells', () => {
  expect(parseText('email,name\n\na@example.edu,"Ana\nSilva"\n,Ben').invalidRows).toEqual([
    { lineNumber: 5, reason: 'missing_email', value: 'Ben' },
  ]);
});

test.each(['a@example', 'a@example-.edu', `${'a'.repeat(65)}@example.edu`, 'é@example.edu'])(
  'skips the undeliverable address %s',
  (email) => {
    expect(parseText(`email\n${email}`).invalidRows).toMatchObject([{ reason: 'invalid_email' }]);
  },
);

test('skips a row whose name is over the limit', () => {
  expect(parseText(`email,name\na@example.edu,${'n'.repeat(101)}`).invalidRows).toMatchObject([
    { reason: 'too_long' },
  ]);
});

test('takes 2,000 rows under a header', () => {
  expect(parseText(`email,name\n${buildLines(2000)}`).validRows).toHaveLength(2000);
});

test.each([
  ['2,001 rows', buildLines(2001), /has 2,001 rows, and the limit is 2,000/],
  ['a workbook', 'PK\u0003\u0004', /isn’t a text file/],
  ['a PDF', '%PDF-1.7', /isn’t a text file/],
  ['an empty file', '', /no students/],
  ['a header alone', 'email,name', /no students/],
  [
    'an unclosed quote',
    'email,name\na@example.edu,"Ana\nb@example.edu,Ben',
    /^Line 2 has a stray quotation mark/,
  ],
  ['more than 5 MB', 'x'.repeat(6_000_000), /over 5 MB/],
])('names the cause for %s', (_description, text, expectedError) => {
  expect(parseText(text)).toEqual({
    validRows: [],
    invalidRows: [],
    error: expect.stringMatching(expectedError),
  });
});

test('any text gives either rows or an error', () => {
  const fragment = fc.constantFrom(
    'a@example.edu',
    'email',
    'name',
    'Ana',
    ',',
    ';',
    '\t',
    '"',
    '\n',
    '\r',
    ' ',
    '<',
    '>',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 30 }), (text) => {
      const { validRows, invalidRows, error } = parseText(text);
      expect(validRows.length + invalidRows.length > 0).toBe(error === null);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

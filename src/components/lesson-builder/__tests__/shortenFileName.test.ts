import { shortenFileName } from '../shortenFileName';

test('keeps a short name', () => {
  expect(shortenFileName('handout.pdf')).toBe('handout.pdf');
});

test('keeps the start and the extension of a long name', () => {
  expect(shortenFileName('Cardiovascular_assessment_week3.pdf')).toBe('Cardiovasc…week3.pdf');
});

import {createFileName} from './createFileName';

it.each([
  ['List · Corner Fresh', 'List · Corner Fresh.pdf'],
  ['List ../x', 'List .. x.pdf'],
  ['List <b>Tom & "Jerry"</b>', 'List b Tom & Jerry b.pdf'],
  ['List 👨‍👩‍👧 שופרסל', 'List 👨‍👩‍👧 שופרסל.pdf'],
  ['List\n\u202eexe\u0000\ud83d', 'List exe.pdf'],
])('names %j as %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

it('stays within 255 bytes', () => {
  const fileName = createFileName('🍕'.repeat(100), 'pdf');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

import * as fc from 'fast-check';

import {normalizeText} from '@/shared/lib/text';

import {MAX_IMPORT_TEXT_LENGTH, parseItemText} from './parseItemText';

const RUN_OPTIONS = {seed: 4, numRuns: 1000};

// Words that the parser may move to another field and never rewrites.
const WORDS = `milk eggs garlic tomatoes молоко large fresh chopped finely cup
  cans cloves lb pinch inch about for to taste or plus each buy juice total
  item dairy ingredients method`.split(/\s+/);
// Numbers, punctuation, and the words that only connect a quantity to a name.
const SYMBOLS = `2 1/2 ½ 0,5 2-3 $2.49 2% , ; : ( ) [ ] - — + / " “ ” | * ☐ of
  a x qty`.split(/\s+/);

const lineArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...WORDS, ...SYMBOLS),
      fc.constantFrom(' ', ' ', ' ', ', ', '\t'),
    ),
    {minLength: 1},
  )
  .map(tokens => tokens.flat().join(''));
const unicodeArbitrary = fc.string({unit: 'binary'});

function listWords(text) {
  return (text.toLowerCase().match(/[a-zа-я]+/g) ?? [])
    .filter(word => WORDS.includes(word))
    .sort();
}

describe('parseItemText properties', () => {
  it('gives every row a name, whatever the text', async () => {
    await fc.assert(
      fc.property(
        fc.array(fc.oneof(lineArbitrary, unicodeArbitrary)),
        lines => {
          const names = parseItemText(lines.join('\n')).map(row =>
            row.name.trim(),
          );

          expect(names).not.toContain('');
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('returns at least one row for each non-blank line', async () => {
    await fc.assert(
      fc.property(fc.array(fc.oneof(lineArbitrary, fc.string())), lines => {
        const text = lines.join('\n');
        const nonBlankLines = text.split(/\n|\\n/).filter(normalizeText);

        expect(parseItemText(text).length).toBeGreaterThanOrEqual(
          nonBlankLines.length,
        );
      }),
      RUN_OPTIONS,
    );
  });

  it.each([
    ['a list', ''],
    ['a table', 'Item\tQty\tDone\n'],
  ])('keeps every typed word of %s in some field', async (_, header) => {
    await fc.assert(
      fc.property(fc.array(lineArbitrary), lines => {
        const text = header + lines.join('\n');

        const fields = parseItemText(text).flatMap(row => [
          row.name,
          row.quantity,
          row.note,
        ]);

        expect(listWords(fields.join(' '))).toEqual(listWords(text));
      }),
      RUN_OPTIONS,
    );
  });

  it.each(['a', '(', '1 ', '“', '- ', 'large ', 'milk, '])(
    'reads one line of %j repeated to the size limit',
    segment => {
      const text = ''.padEnd(MAX_IMPORT_TEXT_LENGTH, segment);

      expect(parseItemText(text)).not.toHaveLength(0);
    },
  );
});

import Papa from 'papaparse';

import {normalizeText} from '@/shared/lib/text';

import {normalizeDigits, parseQuantity} from './amounts';
import {TOTAL_LINE} from './nonItemPatterns';
import {parseItemFields} from './parseItemFields';
import {compilePattern, compileTable, hasLetter} from './patterns';
import {createSourceLine, type SourceLine} from './SourceLine';

const DELIMITERS = ['\t', '|', ';', ','];
const MAX_HEADER_LINE_INDEX = 20;
const MAX_HEADER_LENGTH = 500;
const COMPLETED_CELL = /^(?:x|y|yes|true|1|done|[✓✔☑✅])$/i;
const PENDING_CELL = /^(?:n|no|false|0|[-☐])$/i;

const COLUMN_TITLES = {
  name: `(?:grocery )?(?:item|product|ingredient|food|article)s?(?:[ _]?name)?, name, description, what`,
  quantity: `quantity, quantities, qty, amount, count, number, how (?:many|much)`,
  unit: `units?, uom, measure`,
  completed: `done, bought, checked, got(?: it)?, purchased`,
  note: `notes?, comments?, details, brand, size, price, cost, category, aisle, section, store`,
};

type ColumnRole = keyof typeof COLUMN_TITLES;

const COLUMN_PATTERNS = Object.entries(COLUMN_TITLES).map(([role, titles]) => ({
  role: role as ColumnRole,
  pattern: compilePattern`^\**${compileTable(titles)}(?: \(.*\))?[*.?]*$`,
}));

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  roles: (ColumnRole | undefined)[];
}

function parseRows(text: string, delimiter: string): string[][] {
  const options = {delimiter, newline: '\n'} as const;
  const {data, errors} = Papa.parse<string[]>(text, options);
  // An unclosed quotation mark would absorb later rows. Fast mode ignores quoting.
  const rows =
    errors.length > 0
      ? Papa.parse<string[]>(text, {...options, fastMode: true}).data
      : data;
  return rows.map(cells => cells.map(normalizeText));
}

function findColumnRole(title: string): ColumnRole | undefined {
  return COLUMN_PATTERNS.find(({pattern}) => pattern.test(title))?.role;
}

function parseHeader(line: string, lineIndex: number): TableHeader | undefined {
  const delimiter = DELIMITERS.find(candidate => line.includes(candidate));
  if (!delimiter || line.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const roles = parseRows(line, delimiter)[0].map(findColumnRole);
  return roles.includes('name') && roles.filter(Boolean).length > 1
    ? {lineIndex, delimiter, roles}
    : undefined;
}

/** Finds the header row of a spreadsheet, CSV or Markdown table. */
export function findTableHeader(rawLines: string[]): TableHeader | undefined {
  return rawLines
    .slice(0, MAX_HEADER_LINE_INDEX)
    .map(parseHeader)
    .find(Boolean);
}

function createSkippedRow(cells: string[]): SourceLine {
  const text = cells.filter(Boolean).join(', ');
  return {
    text,
    marker: 'none',
    isCompleted: false,
    isItem: false,
    startsParagraph: false,
  };
}

function parseRow(cells: string[], {roles}: TableHeader): SourceLine {
  const cellRoles = cells.length > 1 ? roles : ['name'];
  const getCells = (role: ColumnRole): string[] =>
    cells.filter(
      (cell, index) => cell && (cellRoles[index] ?? 'note') === role,
    );

  const [nameText = '', ...descriptions] = getCells('name');
  if (
    !hasLetter(nameText) ||
    TOTAL_LINE.test(nameText) ||
    findColumnRole(nameText) === 'name'
  ) {
    return createSkippedRow(cells);
  }
  const line = createSourceLine(nameText, false);
  if (cells.filter(Boolean).length === 1) {
    // A lone cell may be a heading or a footer, so it is classified as any line is.
    return line;
  }
  const parsed = parseItemFields(line.text);
  const quantityText = normalizeDigits(
    [...getCells('quantity'), ...getCells('unit')].join(' '),
  );
  const [quantity, ...otherQuantities] = [
    parseQuantity(quantityText) ?? quantityText,
    parsed.quantity,
  ].filter(Boolean);
  const notes = [
    ...otherQuantities,
    parsed.note,
    ...descriptions,
    ...getCells('note'),
    ...getCells('completed').filter(
      cell => !COMPLETED_CELL.test(cell) && !PENDING_CELL.test(cell),
    ),
  ];
  return {
    ...line,
    isCompleted:
      line.isCompleted ||
      getCells('completed').some(cell => COMPLETED_CELL.test(cell)),
    fields: {
      name: parsed.name,
      quantity,
      note: notes.filter(Boolean).join(', '),
    },
  };
}

/** Reads the rows from `header` on. Cells of other columns go to the note. */
export function parseTable(
  rawLines: string[],
  header: TableHeader,
): SourceLine[] {
  const text = rawLines.slice(header.lineIndex).join('\n');
  return parseRows(text, header.delimiter)
    .filter(cells => cells.some(Boolean))
    .map((cells, index) =>
      index === 0 ? createSkippedRow(cells) : parseRow(cells, header),
    );
}

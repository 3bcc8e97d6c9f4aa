import {
  excludeGroupLabels,
  excludeListHeadings,
  excludeTitle,
  splitInlineHeadings,
} from './headings';
import {
  INGREDIENTS_LABEL,
  METHOD_LABEL,
  NON_ITEM_PATTERNS,
  PAYMENT_LINE,
  RECIPE_APPENDIX_LABEL,
  TOTAL_LINE,
} from './nonItemPatterns';
import {compilePattern, hasLetter} from './patterns';
import {TRAILING_PRICE} from './prices';
import {excludeLines, type SourceLine} from './SourceLine';

const FRONT_MATTER_FENCE = '---';
const INGREDIENTS_HEADING = compilePattern`^${INGREDIENTS_LABEL}(?: \(.{1,40}\)| for \d.{0,20})? ?:?$`;
const METHOD_HEADING = compilePattern`^${METHOD_LABEL} ?(?::|$)`;
const APPENDIX_HEADING = compilePattern`^${RECIPE_APPENDIX_LABEL}:?$`;

function excludeFrontMatter(lines: SourceLine[]): SourceLine[] {
  const [firstLine, secondLine] = lines;
  if (
    firstLine?.text !== FRONT_MATTER_FENCE ||
    !/^[\w-]+:/.test(secondLine?.text ?? '')
  ) {
    return lines;
  }
  const endIndex = lines.map(line => line.text).indexOf(FRONT_MATTER_FENCE, 1);
  return excludeLines(lines, (_, index) => index < endIndex);
}

function excludeNonItemPatterns(lines: SourceLine[]): SourceLine[] {
  const patterns = Object.values(NON_ITEM_PATTERNS);
  return excludeLines(
    lines,
    ({text}) =>
      !hasLetter(text) || patterns.some(pattern => pattern.test(text)),
  );
}

/** Keeps a recipe's ingredient sections, and checklist entries anywhere. */
function excludeRecipeProse(lines: SourceLine[]): SourceLine[] {
  const hasHeading = lines.some(line => INGREDIENTS_HEADING.test(line.text));
  const proseLines = new Set<SourceLine>();
  let isProse = hasHeading;
  for (const line of lines) {
    if (INGREDIENTS_HEADING.test(line.text)) {
      isProse = false;
    } else if (
      METHOD_HEADING.test(line.text) ||
      (hasHeading && APPENDIX_HEADING.test(line.text))
    ) {
      isProse = true;
    }
    if (isProse && line.marker !== 'checkbox') {
      proseLines.add(line);
    }
  }
  return excludeLines(lines, line => proseLines.has(line));
}

/** Excludes a receipt's lines above the first price and below the total. */
function excludeReceiptMargins(lines: SourceLine[]): SourceLine[] {
  const totalIndex = lines.findIndex(line => TOTAL_LINE.test(line.text));
  if (totalIndex < 0 || !lines.some(line => PAYMENT_LINE.test(line.text))) {
    return lines;
  }
  const firstPriceIndex = lines
    .slice(0, totalIndex)
    .findIndex(line => line.isItem && TRAILING_PRICE.test(line.text));
  return excludeLines(
    lines,
    (line, index) =>
      line.marker !== 'checkbox' &&
      (index < firstPriceIndex || index > totalIndex),
  );
}

const STEPS: ((lines: SourceLine[]) => SourceLine[])[] = [
  excludeFrontMatter,
  splitInlineHeadings,
  excludeNonItemPatterns,
  excludeRecipeProse,
  excludeReceiptMargins,
  excludeListHeadings,
  excludeGroupLabels,
  excludeTitle,
];

/** Clears `isItem` on titles, headings, totals, instructions and the like. */
export function classifyLines(lines: SourceLine[]): SourceLine[] {
  return STEPS.reduce((result, applyStep) => applyStep(result), lines);
}

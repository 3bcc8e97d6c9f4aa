import {isKnownItem} from './isKnownItem';
import {
  AMBIGUOUS_GROUP_LABEL,
  GROUP_LABEL,
  INGREDIENTS_LABEL,
  RECIPE_FACT_LINE,
} from './nonItemPatterns';
import {parseItemFields} from './parseItemFields';
import {compilePattern} from './patterns';
import {excludeLines, type SourceLine} from './SourceLine';

/** The number of lines after the first from which a title is judged. */
const TITLE_CONTEXT_LINE_COUNT = 3;

const INLINE_HEADING = compilePattern`^((?:${GROUP_LABEL}|${INGREDIENTS_LABEL}|(?:shopping|grocery) list|(?:for|from) [^:]{1,30}|(${AMBIGUOUS_GROUP_LABEL})):) (.+)$`;
const ANY_GROUP_LABEL = compilePattern`^(?:${GROUP_LABEL}|${AMBIGUOUS_GROUP_LABEL})$`;
const UNDERLINE = /^(?:={3,}|-{3,})$/;

function hasQuantity(line: SourceLine): boolean {
  return parseItemFields(line.text).quantity !== undefined;
}

function isListEntry(line?: SourceLine): boolean {
  return line?.marker === 'bullet' || line?.marker === 'checkbox';
}

/** Splits "Dairy: milk, butter" into a heading and a line of items. */
export function splitInlineHeadings(lines: SourceLine[]): SourceLine[] {
  return lines.flatMap(line => {
    const [, heading, ambiguousLabel, text] =
      INLINE_HEADING.exec(line.text) ?? [];
    if (!heading || line.fields || (ambiguousLabel && !isKnownItem(text))) {
      return line;
    }
    return [
      {...line, text: heading},
      {...line, text, startsParagraph: false},
    ];
  });
}

/** Excludes an unmarked line that opens a paragraph of bullets, or is underlined. */
export function excludeListHeadings(lines: SourceLine[]): SourceLine[] {
  return excludeLines(lines, (line, index) => {
    const nextLine = lines.at(index + 1);
    return (
      line.marker === 'none' &&
      line.startsParagraph &&
      (isListEntry(nextLine) || UNDERLINE.test(nextLine?.text ?? '')) &&
      !hasQuantity(line)
    );
  });
}

/** Excludes "Snacks" where the text is grouped under such labels. */
export function excludeGroupLabels(lines: SourceLine[]): SourceLine[] {
  const labels = new Set(
    lines.filter((line, index) => {
      const nextLine = lines.at(index + 1);
      return (
        line.marker === 'none' &&
        ANY_GROUP_LABEL.test(line.text) &&
        nextLine?.startsParagraph === false &&
        (line.startsParagraph ||
          isListEntry(nextLine) ||
          (!/[a-z]/.test(line.text) && /[a-z]/.test(nextLine.text)))
      );
    }),
  );
  return excludeLines(lines, line => labels.size > 1 && labels.has(line));
}

function isTitle(line: SourceLine, nextLines: SourceLine[]): boolean {
  if (line.marker !== 'none' || nextLines.length < 2 || hasQuantity(line)) {
    return false;
  }
  const standsApart =
    nextLines[0].startsParagraph && !nextLines[1].startsParagraph;
  return (
    RECIPE_FACT_LINE.test(nextLines[0].text) ||
    (standsApart && (!isKnownItem(line.text) || nextLines.every(hasQuantity)))
  );
}

export function excludeTitle(lines: SourceLine[]): SourceLine[] {
  const nextLines = lines.slice(1, 1 + TITLE_CONTEXT_LINE_COUNT);
  return excludeLines(
    lines,
    (line, index) => index === 0 && isTitle(line, nextLines),
  );
}

import dayjs from 'dayjs';
import {escapeUTF8} from 'entities/escape';

import {formatItemSubtitle} from '@/entities/item/model/describeItem';
import type {Item} from '@/entities/item/model/Item';
import {chunkArray} from '@/shared/lib/chunkArray';
import {PDF_PAGE} from '@/shared/services/PdfPrinter';
import type {FileContent} from '@/shared/services/Sharing';
import {getTextColorOn} from '@/shared/theme/contrast';
import {createTheme, DEFAULT_ACCENT_COLOR} from '@/shared/theme/createTheme';

import {LIST_TITLE, type SharedGroup, type SharedList} from './SharedList';

const COLUMN_COUNT = 2;

/** A longer aisle may break across pages, so that it leaves no large gap. */
const MAX_UNBROKEN_ROW_COUNT = 6;

const {colors} = createTheme('light', DEFAULT_ACCENT_COLOR);

const STYLE_SHEET = `
@page { size: ${PDF_PAGE.width}pt ${PDF_PAGE.height}pt; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 11pt/15pt Roboto, system-ui, sans-serif; word-break: break-word; }
h1 { margin: 0; font-size: 20pt; line-height: 26pt; }
p { margin: 0; color: ${colors.secondaryText}; }
figure { margin: 12pt 0 0; padding: 6pt; border: 1px solid ${colors.border}; border-radius: 12pt; background: ${colors.mapFloor}; }
img { display: block; max-width: 100%; max-height: 400pt; margin: auto; }
table { width: 100%; margin-top: 12pt; border-spacing: 0; table-layout: fixed; }
tr, .unbroken { page-break-inside: avoid; }
thead { page-break-inside: avoid; page-break-after: avoid; }
th { padding: 0 0 4pt; border-bottom: 1px solid ${colors.outline}; font-size: 12pt; text-align: left; }
td { padding: 6pt 12pt 0 0; vertical-align: top; }
.stop { display: inline-block; min-width: 17pt; margin-right: 6pt; padding: 1pt 3pt; border-radius: 5pt; font-size: 10pt; text-align: center; }
.item { display: flex; }
.box { flex: none; width: 12pt; height: 12pt; margin: 1.5pt 8.5pt 0 2.5pt; border: 1pt solid ${colors.secondaryText}; border-radius: 3pt; font-size: 9pt; line-height: 10pt; text-align: center; }
.checked .name { color: ${colors.secondaryText}; text-decoration: line-through; }
.name { margin-right: 3pt; }
small { display: block; color: ${colors.secondaryText}; font-size: 9pt; line-height: 12pt; }`;

/** Escapes `text` and isolates its writing direction from the text around it. */
function formatUserText(text: string = ''): string {
  return `<bdi>${escapeUTF8(text)}</bdi>`;
}

function formatItemCell(item: Item): string {
  return `<td><div class="${item.checked ? 'item checked' : 'item'}">
<span class="box">${item.checked ? '✓' : ''}</span>
<div><span class="name">${formatUserText(item.name)}</span> <b>${formatUserText(item.quantity)}</b>
<small>${formatUserText(formatItemSubtitle(item))}</small></div>
</div></td>`;
}

/** A table, because its header repeats on each page that the aisle reaches. */
function formatGroupTable({name, stop, items}: SharedGroup): string {
  const color = stop?.color ?? colors.border;
  const badge = `<span class="stop" style="background: ${color}; color: ${getTextColorOn(color)}">${stop?.number ?? '?'}</span>`;
  const rows = chunkArray(items, COLUMN_COUNT).map(
    rowItems => `<tr>${rowItems.map(formatItemCell).join('')}</tr>`,
  );

  return `<table class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : ''}">
<thead><tr><th colspan="${COLUMN_COUNT}">${badge}${formatUserText(name)}</th></tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>`;
}

function formatMapFigure({mimeType, base64}: FileContent): string {
  return `<figure><img alt="Store map with the route" src="data:${mimeType};base64,${base64}"></figure>`;
}

/** Formats the printable page: the map, if there is one, then a checklist. */
export function formatListHtml(
  list: SharedList,
  date: Date,
  mapImage?: FileContent,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeUTF8(list.title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>${formatUserText(list.storeName ?? LIST_TITLE)}</h1>
<p>${list.summary} · ${dayjs(date).format('ddd D MMM YYYY')} · Aisleway</p>
${mapImage ? formatMapFigure(mapImage) : ''}
${list.groups.map(formatGroupTable).join('\n')}
</body>
</html>`;
}

import {decodeHTML} from 'entities/decode';
import {Parser} from 'htmlparser2';
import {jsonrepair} from 'jsonrepair';

import {normalizeText} from '@/shared/lib/text';

export interface ExtractedRecipe {
  /** Empty when the page gives the recipe no name. */
  title: string;
  ingredients: string[];
}

type JsonObject = Record<string, unknown>;

/** Keeps deeply nested JSON from overflowing the call stack. */
const MAX_JSON_DEPTH = 30;
// Tokenizing the rest of a large page would block the JavaScript thread for seconds.
const SCRIPT_OR_COMMENT =
  /<script[\s>].*?(?:<\/script\s*>|$)|<!--.*?(?:-->|$)/gis;
const RECIPE_TYPE = /(?:^|[/:])recipe$/i;
const LINE_BREAKING_TAGS = new Set(['br', 'div', 'li', 'p']);

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns `undefined` for text that cannot be repaired into JSON. */
function parseLenientJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    try {
      // jsonrepair accepts raw line breaks and comments, but no final semicolon.
      return JSON.parse(jsonrepair(text.trim().replace(/;$/, '')));
    } catch {
      return undefined;
    }
  }
}

/** Removes tags, and decodes entities that were encoded up to twice. */
function convertHtmlToLines(html: string): string[] {
  let text = '';
  const breakLine = (tagName: string): void => {
    text += LINE_BREAKING_TAGS.has(tagName) ? '\n' : '';
  };
  new Parser({
    onopentagname: breakLine,
    onclosetag: breakLine,
    ontext(chunk) {
      text += chunk;
    },
  }).end(decodeHTML(html));
  return text.split('\n').map(normalizeText).filter(Boolean);
}

/** A line break wraps one entry, unless several lines start with an amount. */
function readScalar(value: unknown): string[] {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return [];
  }
  const lines = convertHtmlToLines(String(value));
  return lines.filter(line => /^\d.* [a-z]/i.test(line)).length > 1
    ? lines
    : [lines.join(' ')];
}

/** Reads strings, `PropertyValue`s and `ItemList`s, nested in any arrays. */
function readEntries(value: unknown, depth: number = 0): string[] {
  if (!isJsonObject(value) || depth > MAX_JSON_DEPTH) {
    return readScalar(value);
  }
  const children = Array.isArray(value)
    ? value
    : (value.itemListElement ?? value.item ?? value.text ?? value['@value']);
  if (children) {
    return [children].flat().flatMap(child => readEntries(child, depth + 1));
  }
  const parts = [value.value, value.unitText, value.name];
  return [normalizeText(parts.flatMap(readScalar).join(' '))];
}

function readRecipe(node: JsonObject): ExtractedRecipe | null {
  const isRecipe = [node['@type']]
    .flat()
    .some(type => typeof type === 'string' && RECIPE_TYPE.test(type));
  if (!isRecipe) {
    return null;
  }
  // `ingredients` is the superseded name of `recipeIngredient`.
  const source = node.recipeIngredient ?? node.ingredients;
  const ingredients =
    typeof source === 'string'
      ? convertHtmlToLines(source)
      : readEntries(source).filter(Boolean);
  const [title = ''] = readEntries(node.name || node.headline);
  return ingredients.length > 0 ? {title, ingredients} : null;
}

/** Searches depth first, which covers arrays, `@graph` and `mainEntity`. */
function findRecipe(value: unknown, depth: number = 0): ExtractedRecipe | null {
  if (!isJsonObject(value) || depth > MAX_JSON_DEPTH) {
    return null;
  }
  let recipe = readRecipe(value);
  for (const child of Object.values(value)) {
    recipe ??= findRecipe(child, depth + 1);
  }
  return recipe;
}

/** Returns the first schema.org recipe with ingredients in a page's JSON-LD. */
export function extractRecipe(html: string): ExtractedRecipe | null {
  let recipe: ExtractedRecipe | null = null;
  let scriptChunks: string[] | undefined;
  const parser = new Parser({
    onopentag(tagName, {type = ''}) {
      if (tagName === 'script' && /ld\+json/i.test(type)) {
        scriptChunks = [];
      }
    },
    ontext(chunk) {
      scriptChunks?.push(chunk);
    },
    onclosetag() {
      if (scriptChunks) {
        recipe = findRecipe(parseLenientJson(scriptChunks.join('')));
        scriptChunks = undefined;
      }
    },
  });
  for (const [fragment] of html.matchAll(SCRIPT_OR_COMMENT)) {
    parser.write(fragment);
    if (recipe) {
      return recipe;
    }
  }
  return null;
}

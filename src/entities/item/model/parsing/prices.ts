import {compilePattern} from './patterns';

const CURRENCY = '[$£€¥₹₽]';
const MONEY = String.raw`\d{1,5}(?:[.,]\d{1,3}){0,2}`;

/** "$2.49", "2,49 €", "99p", or two decimals with no currency. */
export const PRICE = String.raw`(?:${CURRENCY} ?${MONEY}|${MONEY} ?${CURRENCY}|\d{2}[p¢]|\d{1,4}[.,]\d{2})`;

/** A receipt prints a product code before the price and tax codes around it. */
export const TRAILING_PRICE = compilePattern`(?: \d{6,14}(?: ?[a-z]{1,2})?)?(?: (?:@|\d for) ?${PRICE})? (?:@ ?|\d for |\d/)?${PRICE}(?: ?/ ?[a-z]{1,4}| each| ea| ?\*| (?!l|g|kg|lb|oz|ml|dl)[a-z]{1,2})?$`;

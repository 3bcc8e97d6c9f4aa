import {MEASURE} from './amounts';
import {compilePattern, compileTable, createAlternation} from './patterns';
import {PRICE} from './prices';

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTH = compileTable(`
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);

/** Labels for a group of items, which are never items themselves. */
export const GROUP_LABEL = compileTable(`
  (?:fresh )?produce, dairy(?: (?:&|and) eggs)?, meats? (?:&|and) (?:seafood|fish),
  fruits? (?:&|and) veg(?:etables|gies)?, pasta & grains, baking & spices, deli,
  bakery, frozen(?: foods?)?, freezer, fridge, refrigerated, pantry,
  (?:canned|tinned)(?: goods)?, dry goods, household, personal care, other,
  misc(?:ellaneous)?, unassigned, aisle \\d{1,3}, breakfast, lunch, dinner,
  items?, groceries, grocery, shopping, to (?:buy|get), buy, need, today, tomorrow,
  (?:this|next) week(?:end)?, ${WEEKDAY}, aldi, asda, costco, kroger, lidl,
  morrisons, publix, safeway, sainsbury['’]?s, target, tesco, trader joe['’]?s,
  waitrose, walmart, wegmans, whole foods`);

/** Labels for a group of items, which are also written as items. */
export const AMBIGUOUS_GROUP_LABEL = compileTable(`
  fruits?, veg(?:etables|gies)?, meats?, seafood, proteins?, grains, spices,
  baking, condiments, snacks, drinks, beverages, alcohol, cleaning, toiletries,
  baby, pets?, desserts?, toppings?, filling, garnish, sauce, dressing, marinade`);

export const INGREDIENTS_LABEL = compileTable(`
  ingredients?(?: list)?, (?:what )?you(?:['’]ll| will)? need, zutaten,
  ingrédients, ingredientes, ingredienti, ингредиенты`);

export const METHOD_LABEL = compileTable(`
  method, directions?, instructions?, preparation, procedure, steps, step 1,
  how to make(?: it)?, zubereitung, préparation, preparación, приготовление`);

export const RECIPE_APPENDIX_LABEL = compileTable(`
  (?:recipe |cook['’]s )?(?:notes?|tips?), (?:special )?equipment,
  nutrition(?:al)?(?: facts| info| information)?`);

const TOTAL_LABEL = compileTable(`
  (?:sub|grand |order |estimated )?[ -]?total(?: due| cost| amount| to pay)?,
  (?:balance|amount)(?: due| to pay)?`);

const PAYMENT_LABEL = compileTable(`
  (?:sales |total )?tax(?: \\d)?, vat, [ghp]st, change(?: due)?,
  (?:cash|card|visa|mastercard|amex|debit|credit|contactless|ebt)(?: card| debit| credit| tend(?:ered)?)?,
  payment, paid, (?:total )?savings?, you saved, discount, coupon, items sold`);

const DURATION_LABEL = compileTable(`
  (?:prep(?:aration)?|cook(?:ing)?|bake|total|active|rest(?:ing)?|chill(?:ing)?|additional)(?: time)?,
  (?:baking )?time, ready in`);

const COUNT_LABEL = compileTable(`
  serves, servings?, serving size, yields?, makes, feeds, calories, step`);

const DURATION = String.raw`\d{1,3}(?: ?[-–] ?\d{1,3})? ?(?:min(?:ute)?s?|h(?:ou)?rs?)`;

const COOKING_VERB = compileTable(`
  add, bake, beat, blend, boil, bring, chop, combine, cook, cover, cut, drain,
  fold, fry, heat, let, melt, mix, place, pour, put, reduce, remove, roast,
  saut[eé], season, serve, simmer, sprinkle, stir, toss, transfer, whisk`);

const FIGURES = '[^a-z]*$';

export const TOTAL_LINE = compilePattern`^${TOTAL_LABEL}(?:${FIGURES}|:| ${PRICE})`;
export const PAYMENT_LINE = compilePattern`^${PAYMENT_LABEL}${FIGURES}`;
export const RECIPE_FACT_LINE = compilePattern`^${createAlternation([
  `${DURATION_LABEL}(?::|$| ?${DURATION})`,
  String.raw`${COUNT_LABEL}(?::|$| ?(?:about )?\d)`,
  '(?:course|cuisine|author|difficulty|source):',
  String.raw`\d{1,4} ?(?:servings|kcal|calories)$`,
  `(?:${DURATION} ?){1,2}$`,
])}`;

/** Lines that are not items, wherever they stand. */
export const NON_ITEM_PATTERNS: Record<string, RegExp> = {
  heading: /[:：]$|^for the [^,]{1,40}$|^={2}|^\[[^\]]{2,40}\]$/i,
  groupLabel: compilePattern`^(?:${GROUP_LABEL}|${INGREDIENTS_LABEL}|${METHOD_LABEL})[^a-z]{0,12}$`,
  listTitle: compilePattern`^(?:\S{1,20} ){0,2}(?:(?:shopping|grocery) list|groceries|(?:weekly|big|food) shop|(?:things|stuff) to (?:buy|get)|meal plan)\b|^(?:\S{1,20} ){0,3}(?:list|shopping|run)$`,
  link: /^<?(?:https?:\/\/|www\.)\S*$|^\S{1,64}@\S{1,64}\.[a-z]{2,6}$|^!\[/i,
  date: compilePattern`^(?:week of |(?:${WEEKDAY}|[a-z]{3}),? )?(?:${MONTH}\.? \d{1,4}(?:st|nd|rd|th)?|\d{1,2}(?:st|nd|rd|th)? ${MONTH})${FIGURES}|^[\d/.:, -]{4,24}[ap]m$`,
  total: TOTAL_LINE,
  payment: compilePattern`^${PAYMENT_LABEL}[^a-z\d]{0,20}\d${FIGURES}`,
  measureOnly: compilePattern`^(?:x ?\d{1,3}|\d{1,3} ?x|${MEASURE}|${PRICE} [a-z])$`,
  unitPrice: compilePattern`^(?:${MEASURE}|\d{1,3}) ?(?:@|(?:x|at) ${PRICE}(?:$|/| ea))`,
  recipeFact: RECIPE_FACT_LINE,
  instruction: compilePattern`^(?:preheat |meanwhile|in an? (?:\S{1,12} ){0,2}(?:bowl|pan|pot|skillet|saucepan)|${COOKING_VERB} (?:(?:the|until|together|well|everything|in|for \d)\b|(?:\S{1,20} ){2}.*\.$))`,
  message:
    /^(?:(?:hi|hey|hello)(?: there| all)?|thanks|thx|love you)[!,. x]{0,6}$|^(?:thank you|sent from my|jump to recipe|print recipe|recipe by)\b|^sep=.$|^```/i,
};

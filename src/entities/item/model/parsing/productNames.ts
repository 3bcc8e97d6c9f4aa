import {compilePattern, compileTable} from './patterns';

/** Products whose first word reads as an amount or a unit. */
const QUANTITY_LIKE_PRODUCT = compileTable(`
  (?:7|seven)[ -]?up, (?:5|five|7|seven)[ -]spice, 1,?000 island,
  (?:3|three) musketeers, (?:5|five)[ -]hour, 100 grand, 100 calorie, 9 ?lives,
  (?:5|7|9|10|12|five|seven|nine|twelve)[ -](?:grain|layer), 8 o['’]?clock,
  eight o['’]?clock, (?:3|4|5|15|three|four|five)[ -]bean (?:salad|soup|chill?i|mix),
  (?:3|4|5|three|four|five)[ -]cheese (?:blend|pizza|sauce|ravioli|tortellini|mix),
  \\d[ -]in[ -](?:1|one), \\w{1,3} per ?cent, half (?:and|&|n|'n') half,
  half[ -](?:fat|cream|sour), 1/2 (?:and|&) 1/2, one a day, four roses,
  four loko, 19 crimes, 1664, 409, 2 minute noodles, a ?1 (?:steak )?sauce,
  a (?:and|&) [wd], pound cakes?, cup noodles?, cup a soup, pot (?:roast|noodle|pie|sticker)s?,
  (?:strip|cube|rib|blade) (?:steak|roast|chop)s?, rib[ -]eyes?, leaf (?:lettuce|spinach),
  stem ginger, (?:can|tin|bottle|jar) openers?, bottle brush(?:es)?, tin foil,
  glass (?:cleaner|noodles), (?:sheet|loaf) (?:pan|cake|tin|mask)s?, roll on,
  head (?:and|&) shoulders, ear (?:plugs|buds|drops), bag clips,
  c batter(?:y|ies), t bones?, \\d{1,3} (?:watt|volt|ply),
  (?:\\d{2} )?(?:gallon|quart) (?:freezer |storage |trash |ziploc )?bags`);

/** Products whose first word reads as a size or a preparation. */
const DESCRIPTOR_LIKE_PRODUCT = compileTable(`
  sliced (?:\\w{1,12} ){0,2}(?:bread|loaf), shredded (?:\\w{1,12} )?(?:coconut|wheat|suet),
  minced (?:beef|lamb|pork|veal|turkey|chicken|meat|steak),
  crushed (?:red pepper|red chil\\w{1,4}|chil\\w{1,4}|tomatoes|pineapple),
  toasted sesame (?:seed )?oil,
  medium[ -](?:grain|roast|cheddar|salsa|curry|dry|sherry|firm tofu),
  (?:large|small)[ -]curd,
  (?:thick|thin) (?:cut|crust|cream|bleach|spaghetti|mints), jumbo (?:oats|shells),
  \\d{2} gallon, \\d in 1, big (?:red|mac), tiny teddy`);

/** Products that are sold prepared, and that a recipe may prepare itself. */
const PREPARED_PRODUCT = compileTable(`
  (?:chopped|diced|peeled|pur[eé]ed) (?:\\w{1,12} )?(?:tomatoes|chil\\w{1,4}|clams),
  (?:shredded|sliced|grated|crumbled) (?:\\w{1,12} )?(?:cheese|cheddar|mozzarella|parmesan|feta|swiss|provolone),
  (?:sliced|cooked) (?:ham|turkey|chicken|salami|pepperoni|prawns|shrimp|beetroot),
  sliced (?:\\w{1,12} )?(?:peaches|olives|mushrooms|pineapple), (?:sliced|slivered) almonds,
  chopped (?:nuts|walnuts|pecans), minced garlic, mashed potato(?:es)?,
  crushed ice, (?:extra[ -]large|large|medium|jumbo) eggs`);

/** Products whose name joins two other products with "and". */
const COMPOUND_PRODUCT = compileTable(`
  mac(?:aroni)? (?:and|&) cheese, half (?:and|&) half, salt (?:and|&) vinegar,
  (?:cheese|cream) (?:and|&) (?:onion|chive), pork (?:and|&) beans,
  cookies (?:and|&) cream, fruit (?:and|&) nut, fish (?:and|&) chips,
  bread (?:and|&) butter pickles, steak (?:and|&) (?:kidney|ale)`);

export const QUANTITY_LIKE_NAME = compilePattern`^ ?${QUANTITY_LIKE_PRODUCT}\b`;
export const DESCRIPTOR_LIKE_NAME = compilePattern`^${DESCRIPTOR_LIKE_PRODUCT}\b`;
export const PREPARED_NAME = compilePattern`^${PREPARED_PRODUCT}\b`;
export const COMPOUND_NAME = compilePattern`\b${COMPOUND_PRODUCT}\b`;

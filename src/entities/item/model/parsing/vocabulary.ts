import {compileTable} from './patterns';

// Entries are regular expression sources, matched without regard to case.

export const SIZE_WORD = compileTable(`
  (?:sm|small|med|medium|large)(?:(?:-| to |-to-|/| )(?:small|med|medium|lg|large))?(?:[ -]sized?)?,
  extra[ -]large, x-?large, xl, lge?\\.?, med\\.?, md, sm\\.?, big, huge, jumbo,
  tiny, smallish, largish, thick, thin, (?:good|decent|thumb|bite|regular)[ -]sized?,
  heaping, heaped, level, rounded, scant, generous, fat(?= garlic| cloves?)`);

/** What the cook does to an ingredient, or the state in which it is used. */
export const PREPARATION_WORD = compileTable(`
  beaten, boiled, boned, bruised, chilled, chopped, cleaned, cooked, cooled,
  cored, crumbled, crushed, cubed, cut[ -]up, de-?seeded, defrosted, deveined,
  diced, drained, grated, halved, hard[ -](?:boiled|cooked), hulled, julienned,
  mashed, melted, minced, packed, peeled, picked, pur[eé]ed, quartered, rinsed,
  scrubbed, seeded, shaved, shelled, shredded, shucked, sieved, sifted, skinned,
  sliced, slivered, smashed, snipped, soaked, soft[ -]boiled, softened, steamed,
  stemmed, strained, thawed, toasted, torn, trimmed, uncooked, unpeeled,
  unsifted, warmed, washed, whisked, zested, refrigerated, hot cooked,
  room[ -]temp(?:erature)?, pounded, saut[eé]ed, scalded,
  (?:ground|cracked)(?= (?:black |white )?pepper),
  (?:cold|(?:luke)?warm)(?= (?:\\w{1,12} )?(?:butter|milk)),
  fresh[ -](?:ground|squeezed|cracked),
  (?:fine|thin|coarse|small)[ -](?:chopped|sliced|diced|grated)`);

export const ADVERB = compileTable(`
  coarsely, finely, firmly, freshly, gently, lightly, loosely, roughly,
  slightly, stiffly, thickly, thinly, thoroughly, tightly, well`);

/** Adjectives that belong to a name and cannot be one: "boneless, skinless". */
export const ATTRIBUTE_WORD = compileTable(`
  bone-in, boneless, skin-on, skinless, seedless, lean, fresh, frozen, dried,
  dry, canned, tinned, raw, ripe, unripe, firm, soft, hard, crisp, crusty,
  tart, sweet, hot, mild, spicy, sharp, strong, juicy, plump, young, stale,
  day-old, whole, plain, organic, natural, free-range, unwaxed, salted,
  unsalted, sweetened, unsweetened, unbleached, smoked, unsmoked, roasted,
  blanched, pitted, ground, fine, coarse, flaky, light, dark, heavy, long, short,
  red, green, yellow, white, black, brown, waxy, floury, creamy, smooth,
  crunchy, chunky, neutral, rich, mixed, skim, (?:semi-)?skimmed, decaf, diet,
  (?:low|full|reduced|non)[ -]?(?:fat|sodium), \\w{1,10}[ -]free,
  whole[ -]?(?:wheat|grain|meal), (?:good|best|high)[ -]quality`);

/** Starts a remark after a name, even with no comma: "oil for frying". */
export const REMARK_OPENER = compileTable(`
  for, to (?:taste|serve|garnish|decorate|finish|cover|coat|dust|drizzle|glaze|grease|sprinkle|make|yield|fry|top),
  as (?:needed|required|desired|necessary|(?:an? )?(?:garnish|accompaniment)),
  if, such as, preferably, ideally, optional, divided, please, plus(?= \\w),
  \\+(?= \\d), about,
  approx(?:imately|\\.)?, (?:at )?room temp(?:erature)?, from, weighing,
  or (?:more|less|to taste|as needed|other|any|similar|an?|\\d\\S{0,9}),
  (?:cut|broken|torn|split) (?:into|in), (?:dissolved|mixed|combined|diluted|blended) (?:in|with)`);

/** Starts a remark after a comma, and never starts an item. */
export const CLAUSE_OPENER = compileTable(`
  or, with, without, in, into, at, on, to, as, but, not, no, only, any, each,
  like, including, either, unless, see, use, more, just, very, e\\.g\\.?, cut,
  split, broken, left, aka, can be, plus, depending, enough, alternatively,
  the(?= \\w{1,12} (?:ones?|kind)),
  (?:juice|zest) (?:and|of)`);

/** Ends a remark after a comma: "stems removed", "juice only". */
export const CLAUSE_CLOSER = compileTable(`
  removed, discarded, reserved, separated, only, attached, intact, on, off,
  fine, ok`);

/** Precedes an item in a message: "pick up milk". */
export const REQUEST_PHRASE = compileTable(`
  (?:please |also |(?:can|could) you )?(?:buy|get|grab|pick up)(?: me| us)?,
  (?:we |i )?(?:also )?need(?: more)?, don['’]?t forget(?: the)?,
  (?:we['’]re )?out of, optional:?`);

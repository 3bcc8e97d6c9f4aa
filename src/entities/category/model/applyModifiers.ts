import {singularizeWord} from '@/shared/lib/singularizeWord';

import type {CategoryId} from './Category';
import {splitTermWords} from './findTerms';

interface ModifierRule {
  /** Tested on the name's singular, lower-case words, joined by spaces. */
  pattern: RegExp;
  /** The head noun's categories that the rule applies to; all when omitted. */
  from?: CategoryId[];
  to: CategoryId;
}

// The first matching rule applies.
const MODIFIER_RULES: ModifierRule[] = [
  {pattern: /\bfrozen\b/, to: 'frozen'},
  {
    pattern: /\b(pickled|marinated|preserved|jarred|jar|sun ?dried)\b/,
    from: ['produce', 'other'],
    to: 'condiments',
  },
  {
    pattern: /\b(canned|tinned|can|tin)\b/,
    from: ['produce', 'meat-seafood', 'deli', 'pasta-grains', 'frozen'],
    to: 'canned',
  },
  {pattern: /\b(canned|tinned)\b/, from: ['other'], to: 'canned'},
  {
    pattern:
      /\b(pouch|in (\w+ ){0,4}(syrup|juice|brine|water|oil|tomato sauce))\b/,
    from: ['produce', 'meat-seafood'],
    to: 'canned',
  },
  {
    pattern: /\bheavy syrup\b|\w light syrup\b/,
    from: ['produce', 'condiments'],
    to: 'canned',
  },
  {
    pattern: /\b(dried|dry)\b.*(bean|pea)$/,
    from: ['canned', 'produce'],
    to: 'pasta-grains',
  },
  {
    pattern:
      /^(?=.*\b(dried|dry|rubbed)\b).*\b(herb|leaf|basil|chervil|chive|cilantro|coriander|dill|mint|parsley|rosemary|sage|tarragon|thyme|chile|chill?i|garlic|onion|mushroom|porcini|shiitake)\b/,
    from: ['produce'],
    to: 'baking-spices',
  },
  {
    pattern: /\b(ground|powdered|granulated|flaked|desiccated)\b/,
    from: ['produce'],
    to: 'baking-spices',
  },
  {
    pattern: /\b(dried|dehydrated|candied|covered|coated|chewy)\b|\bsnack$/,
    from: ['produce'],
    to: 'snacks',
  },
  {
    pattern:
      /^((dark|milk|white) )?chocolate (?!.*(milk|yogh?urt|mousse|cream|cheese|custard|trifle))/,
    from: ['produce', 'dairy-eggs', 'meat-seafood'],
    to: 'snacks',
  },
  {
    pattern: /\b(breaded|battered|crusted|tempura|steamable)\b/,
    from: ['produce', 'meat-seafood'],
    to: 'frozen',
  },
  {
    pattern: /\bbowl$|\b(with|in) (\w+ ){0,6}(sauce|gravy|rice)\b/,
    from: ['produce', 'meat-seafood', 'pasta-grains'],
    to: 'frozen',
  },
  {
    pattern: /\b(deli|oven roasted|honey roast(ed)?|(ultra|wafer) thin)\b/,
    from: ['meat-seafood'],
    to: 'deli',
  },
  {
    pattern:
      /(chicken|turkey|tuna|fish|salmon|shrimp|prawn|potato|pasta|noodle|quinoa) (\w+ ){0,2}salad$/,
    from: ['produce'],
    to: 'deli',
  },
  {pattern: /\b(mix|kit)$/, from: ['bakery'], to: 'baking-spices'},
  {pattern: /\bspread\b/, from: ['produce', 'snacks'], to: 'condiments'},
  {
    pattern: /\bbaby\b/,
    from: ['personal-care', 'household', 'other'],
    to: 'baby',
  },
  {
    pattern: /\b(boneless|skinless|uncured)\b/,
    from: ['other'],
    to: 'meat-seafood',
  },
  {
    pattern: /\b(sparkling|fizzy)\b/,
    from: ['produce', 'other'],
    to: 'beverages',
  },
  {pattern: /\b(crunchy|chewy|assorted)\b/, from: ['other'], to: 'snacks'},
  {pattern: /\bfresh\b/, from: ['other'], to: 'produce'},
  {pattern: /\b(bag|container|pan)$/, from: ['other'], to: 'household'},
];

/**
 * Returns the category of `name`, whose head noun is in `categoryId`, after
 * the words that say how it is preserved or prepared: "tinned peaches".
 */
export function applyModifiers(
  name: string,
  categoryId: CategoryId,
): CategoryId {
  const words = splitTermWords(name);
  // A modifier by itself names no item.
  if (words.length < 2) {
    return categoryId;
  }
  const text = words.map(singularizeWord).join(' ');
  const rule = MODIFIER_RULES.find(
    ({pattern, from}) =>
      (!from || from.includes(categoryId)) && pattern.test(text),
  );
  return rule?.to ?? categoryId;
}

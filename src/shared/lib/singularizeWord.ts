// The first matching rule applies. The rules are narrower than a general
// inflector's, which turns "olives" into "olife" or "pasta" into "pastum".
const SINGULAR_RULES: [RegExp, string][] = [
  [/^(.{1,3}|.*ss|.*us|molasses)$/, '$1'],
  [/(lea|loa|hal|cal)ves$/, '$1f'],
  [/knives$/, 'knife'],
  [/(chill?i|pierogi)es$/, '$1'],
  [/(cookie|brownie|blondie|smoothie|veggie|hoagie|^pie|^brie|^tie)s$/, '$1'],
  [/(quiche|brioche|ganache|mousse|shoe|aloe|sloe|^roe|^joe)s$/, '$1'],
  [/ies$/, 'y'],
  [/(o|ch|sh|x|ss)es$/, '$1'],
  [/([^'])s$/, '$1'],
];

/** Returns the singular of a lower-case English word, or the word itself. */
export function singularizeWord(word: string): string {
  const rule =
    word.endsWith('s') &&
    SINGULAR_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}

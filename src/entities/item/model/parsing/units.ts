import {createAlternation, parseEntries} from './patterns';

// Each entry lists the spellings of one unit, as `singular/plural` or as one
// invariant form, separated by "=".
const UNIT_TABLES = {
  measure: `
    mg, g=gr=gm/gms=gram/grams=gramme/grammes=г=гр=克,
    kg=kgs=kilo/kilos=kilogram/kilograms=кг=公斤,
    oz=ozs=ounce/ounces, lb=lb/lbs=pound/pounds,
    ml=mls=milliliter/milliliters=millilitre/millilitres=мл, cl, dl,
    l=lt=ltr/ltrs=liter/liters=litre/litres=л=升,
    fl oz=fl. oz=fl.oz=floz=fluid oz=fluid ounce/fluid ounces,
    pt/pts=pint/pints, qt/qts=quart/quarts, gal/gals=gallon/gallons,
    cup/cups=c=cupful/cupfuls,
    tbsp=tbsp/tbsps=tbs=tbl=tbls=tblsp=tb=T=tablespoon/tablespoons=tablespoonful/tablespoonfuls,
    tsp=tsp/tsps=t=teaspoon/teaspoons=teaspoonful/teaspoonfuls,
    dsp=dessertspoon/dessertspoons, 斤`,
  container: `
    bag/bags, bar/bars, basket/baskets, block/blocks, bottle/bottles=btl/btls,
    box/boxes, can/cans, canister/canisters, carton/cartons, case/cases,
    container/containers, crate/crates, envelope/envelopes, jar/jars, jug/jugs,
    loaf/loaves, pack/packs=pk/pks, package/packages=pkg/pkgs,
    packet/packets=pkt/pkts, pot/pots, pouch/pouches, punnet/punnets,
    roll/rolls, sachet/sachets, sack/sacks, sleeve/sleeves, tin/tins,
    tray/trays, tub/tubs, tube/tubes, ct=count, уп, 瓶, 盒, 包, 袋`,
  portion: `
    ball/balls, batch/batches, blade/blades, branch/branches, bulb/bulbs,
    bundle/bundles, chunk/chunks, clove/cloves, cube/cubes, ear/ears,
    glass/glasses, head/heads, jigger/jiggers, leaf/leaves, length/lengths,
    link/links, log/logs, mug/mugs, piece/pieces=pc/pcs=шт=stk=个,
    portion/portions, rack/racks, rasher/rashers, recipe/recipes, rib/ribs,
    scoop/scoops, sheet/sheets, shot/shots, slab/slabs, slice/slices,
    square/squares, stalk/stalks, stem/stems, stick/sticks, strip/strips,
    twist/twists, wedge/wedges`,
  estimate: `
    bunch/bunches, dash/dashes, dollop/dollops, drizzle/drizzles, drop/drops,
    glug/glugs, grating/gratings, grind/grinds, grinding/grindings,
    handful/handfuls, knob/knobs, pinch/pinches, splash/splashes,
    spoonful/spoonfuls, sprig/sprigs, sprinkle=sprinkling/sprinklings,
    squeeze/squeezes`,
};

type UnitKind = keyof typeof UNIT_TABLES;

export interface UnitSpelling {
  /** The same for every spelling of a unit. */
  unitId: string;
  singular: string;
  plural: string;
}

function listSpellings(table: string): UnitSpelling[] {
  return parseEntries(table).flatMap(entry =>
    entry.split('=').map(spelling => {
      const [singular, plural = singular] = spelling.split('/');
      return {unitId: entry, singular, plural};
    }),
  );
}

function compileUnits(...kinds: UnitKind[]): string {
  const forms = kinds
    .flatMap(kind => listSpellings(UNIT_TABLES[kind]))
    .flatMap(({singular, plural}) => [singular, plural])
    .map(form => form.replace('.', '\\.'));
  return `${createAlternation([...new Set(forms)])}(?:\\(s\\)|\\.)?`;
}

export const MEASURE_UNIT = compileUnits('measure');
export const CONTAINER_UNIT = compileUnits('container');
export const ESTIMATE_UNIT = compileUnits('estimate');
export const COUNT_UNIT = compileUnits('container', 'portion', 'estimate');
export const UNIT = `(?:${COUNT_UNIT}|${MEASURE_UNIT})`;

const SPELLINGS = Object.values(UNIT_TABLES).flatMap(listSpellings);

function findExactSpelling(form: string): UnitSpelling | undefined {
  return SPELLINGS.find(
    ({singular, plural}) => form === singular || form === plural,
  );
}

/** Ignores case, except in "T" (tablespoon) and "t" (teaspoon). */
export function findUnitSpelling(text: string): UnitSpelling | undefined {
  const form = text.replace(/\.$/, '');
  return findExactSpelling(form) ?? findExactSpelling(form.toLowerCase());
}

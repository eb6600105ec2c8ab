export const PALM_PARTS = ['frond', 'trunk'];

const frond = (signs, more) => ({ parts: ['frond'], signs, ...more });
const trunk = (signs, more) => ({ parts: ['trunk'], signs, ...more });
const either = (signs, more) => ({ parts: PALM_PARTS, signs, ...more });
const REPORT = { report: true };

/**
 * What a diagnosis can find: the `parts` that show it, its `signs` as told to the model, and whether
 * to `report` it to the agriculture office. Names and treatments are in each language's ailments.json.
 */
export const AILMENTS = {
  redPalmWeevil: either(
    'holes in trunk or frond bases, chewed pulp, brown ooze, wilting crown, a red-brown beetle',
    REPORT,
  ),
  bayoud: frond('frond whitens on one side first, brown streak up the back of the midrib', REPORT),
  fusariumWilt: frond('fronds yellow and dry from the outside in, brown veins inside', REPORT),
  blackScorch: either('hard black patches as if charred, twisted new fronds, leaning head'),
  graphiola: frond('tiny black cups on the oldest fronds'),
  diplodia: frond('long yellow-brown streaks from the frond base, tip still green'),
  brownLeafSpot: frond('sharp-edged dark spots on midrib, leaflets and spines'),
  rachisBlight: frond('long brown streak on the midrib, leaflets dead on one side'),
  belaat: either('inner fronds wilt and die, the heart of the crown rots'),
  dubasBug: frond('shiny sticky fronds with dust and mould, small yellow-green insects'),
  whiteScale: frond('flat grey-white specks with a dark centre, crusting the leaflets'),
  longhornBorer: trunk('clean round exit holes, brown gum, plugs of fibre'),
  rhinocerosBeetle: either('gouged midribs and stalks, broken fronds, fat curled grubs with legs'),
  frondBorer: frond('slanting gummy holes in the midrib, snapped fronds'),
  termites: trunk('mud tubes up the trunk, hollow frond bases'),
  lowPotassium: frond('oldest fronds with yellow-orange spots and dead tips, midrib green'),
  lowMagnesium: frond('oldest fronds with wide yellow edges and a green middle'),
  lowManganese: frond('newest fronds streaked and frizzled'),
  lowNitrogen: frond('evenly pale green, old fronds first'),
  saltOrDrought: frond('burnt leaflet tips, white crust on the soil'),
};

/** Bayoud is known only in north-west Africa. The region "other" also takes in the Gulf and Pakistan. */
function isInBayoudRange({ region, boundary }) {
  if (region && region !== 'other') return region === 'MA';
  if (!boundary) return false;
  const [[[lng, lat]]] = boundary.coordinates;
  return lng > -18 && lng < 12 && lat > 14 && lat < 37.5;
}

/** The ailments that this part of a palm on this farm could show. */
export const ailmentsFor = (farm, part) =>
  Object.keys(AILMENTS).filter(
    (id) => AILMENTS[id].parts.includes(part) && (id !== 'bayoud' || isInBayoudRange(farm)),
  );

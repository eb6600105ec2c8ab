import { colourOf, resembling } from './colours.js';

export const FRUIT_COLOURS = {
  ajwa: [40, 28, 30],
  safawi: [62, 32, 34],
  medjool: [98, 50, 34],
  mabroom: [125, 58, 40],
  khalas: [158, 92, 38],
  sukkari: [196, 140, 66],
  barhi: [228, 190, 60],
  zaghloul: [180, 36, 44],
};

export const PALM_COLOURS = {
  frond: {
    healthy: [70, 125, 60],
    lowNitrogen: [165, 195, 110],
    lowPotassium: [215, 165, 50],
    brownLeafSpot: [115, 80, 45],
    blackScorch: [30, 28, 26],
    whiteScale: [195, 200, 190],
    bayoud: [230, 222, 200],
  },
  trunk: {
    healthy: [135, 115, 90],
    redPalmWeevil: [115, 50, 25],
    termites: [195, 165, 120],
    blackScorch: [30, 28, 26],
  },
};

const SAME_FRUIT = 0.8;

/** Each photo of a request as `[the last word of its caption, its colour]`. */
function photosIn({ messages }) {
  const parts = messages.at(-1).content;
  return parts.flatMap(({ image_url: image }, index) =>
    image ? [[parts[index - 1].text.split(' ').at(-1), colourOf(image.url)]] : [],
  );
}

export function identification(request) {
  const examples = photosIn(request);
  const [, colour] = examples.pop();
  const taught = resembling(colour, examples).filter(({ confidence }) => confidence >= SAME_FRUIT);
  const matches = [...taught, ...resembling(colour, Object.entries(FRUIT_COLOURS))];

  let unspent = 1;
  const candidates = matches.map(({ name, confidence }) => {
    const share = unspent * confidence;
    unspent -= share;
    return { variety: name, confidence: Number(share.toFixed(2)) };
  });
  return { isDate: candidates.length > 0, candidates };
}

export function diagnosis(request) {
  const [[part, colour]] = photosIn(request);
  const offered = request.response_format.json_schema.schema.properties.result.enum;
  const swatches = Object.entries(PALM_COLOURS[part]).filter(([name]) => offered.includes(name));
  const [best = { name: 'cannotTell', confidence: 0 }] = resembling(colour, swatches);
  return { result: best.name, confidence: best.confidence };
}

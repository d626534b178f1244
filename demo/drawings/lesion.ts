import {
  blob,
  blobEdge,
  type Drawing,
  glow,
  line,
  moved,
  region,
  rim,
  ruler,
  shape,
  type Skin,
  skinTexture,
  specks,
  times,
} from './svg';

export type LesionStage = 'mole' | 'sutured' | 'scar';

const INCISION = 'M-210 26Q0 -16 210 -22';

/** The site around the origin, at 160 units to the centimetre. */
function site(stage: LesionStage): string {
  if (stage === 'scar')
    return glow(0, -4, 270, 70, '#d9827d', 0.4) + line(INCISION, '#dc9f98', 15, 0.8) + line(INCISION, '#f5dcd3', 5);
  if (stage === 'sutured') {
    const stitch = 'M0 -32Q5 0 0 32M0 -32l-14 -16M0 -32l16 -13';
    return (
      glow(0, -4, 310, 120, '#cb4d4b', 0.55) +
      line(INCISION, '#8d2b30', 6) +
      times(6, (index) =>
        moved(`translate(${index * 66 - 165} ${15 - index * 7.4}) rotate(-6)`, line(stitch, '#1d2f63', 4)),
      )
    );
  }
  return (
    glow(0, 0, 150, 120, '#8a5434', 0.5) +
    region(
      blob(31, 0, 0, 88, 66, 0.26),
      '#7d4b2e',
      glow(-26, -8, 66, 52, '#2e1a14', 0.95),
      glow(44, 24, 34, 28, '#43261c', 0.8),
      specks(32, 260, [-110, -90, 220, 180], 3.4, '#24130e', 0.7),
      specks(33, 120, [-110, -90, 220, 180], 2.6, '#b98355', 0.6),
    )
  );
}

function back(skin: Skin, stage?: LesionStage): string {
  const figure =
    'M346 -60C350 20 346 60 326 82C280 112 200 116 164 150C120 190 116 280 108 380L84 680H176L210 400L226 320C240 420 262 500 250 680H550C538 500 560 420 574 320L590 400L624 680H716L692 380C684 280 680 190 636 150C600 116 520 112 474 82C454 60 450 20 454 -60Z';
  return region(
    figure,
    skin.base,
    rim(figure, skin.shade, 56),
    glow(400, 380, 24, 330, skin.shade, 0.9),
    glow(322, 310, 66, 34, skin.shade, 0.7) + glow(478, 310, 66, 34, skin.shade, 0.7),
    glow(312, 236, 70, 76, '#fff', 0.2) + glow(488, 236, 70, 76, '#fff', 0.2),
    skinTexture(34, [80, -20, 640, 680], skin, 1.1),
    specks(35, 900, [370, 140, 240, 200], 0.45, skin.mark, 0.55),
    stage ? moved('translate(490 236) scale(0.11)', site(stage)) : '',
  );
}

const FRAME = { width: 800, height: 600, background: '#6f98b8' };

export function drawBack(skin: Skin, stage?: LesionStage): Drawing {
  const hair = shape('M340 -60H460C462 10 430 30 400 34C370 30 338 10 340 -60Z', '#5b4632');
  return { ...FRAME, body: back(skin, stage) + hair };
}

export function drawLesion(skin: Skin, stage: LesionStage, distance: 'overview' | 'mid-range' | 'close-up'): Drawing {
  if (distance === 'overview') return drawBack(skin, stage);
  if (distance === 'mid-range')
    return { ...FRAME, body: moved('translate(400 320) scale(2.6) translate(-490 -236)', back(skin, stage)) };
  const body = [
    glow(400, 280, 520, 400, '#fff', 0.2),
    skinTexture(36, [-60, -60, 920, 720], skin, 2.8),
    moved('translate(400 230)', site(stage)),
    moved('translate(160 410)', ruler(3, 160)),
  ];
  return { ...FRAME, background: skin.base, body: body.join('') };
}

/** Where each lies on the back, and its radius in the units of a close-up. */
export const MOLES = [
  { x: 300, y: 190, radius: 34 },
  { x: 470, y: 170, radius: 26 },
  { x: 520, y: 290, radius: 48 },
  { x: 350, y: 340, radius: 22 },
  { x: 450, y: 430, radius: 38 },
  { x: 310, y: 490, radius: 30 },
];

function mole(seed: number, radius: number): string {
  const spread = [-radius, -radius, 2 * radius, 2 * radius] as [number, number, number, number];
  const pigment = [
    glow(0, 0, radius * 0.8, radius * 0.6, '#2e1a14', 0.8),
    specks(seed, 90, spread, 2.4, '#24130e', 0.6),
  ];
  return (
    glow(0, 0, radius * 1.6, radius * 1.4, '#8a5434', 0.4) +
    region(blob(seed, 0, 0, radius, radius * 0.82, 0.14), '#7d4b2e', ...pigment)
  );
}

export function drawMoleOverview(skin: Skin): Drawing {
  const moles = MOLES.map(({ x, y, radius }, at) => moved(`translate(${x} ${y}) scale(0.14)`, mole(40 + at, radius)));
  const drawing = drawBack(skin);
  return { ...drawing, body: drawing.body + moles.join('') };
}

export function drawMole(skin: Skin, at: number, radius: number): Drawing {
  const body = [
    skinTexture(50 + at, [-60, -60, 920, 720], skin, 2.8),
    moved('translate(400 230)', mole(40 + at, radius)),
    moved('translate(160 410)', ruler(3, 160)),
  ];
  const edge = blobEdge(40 + at, 400, 230, radius, radius * 0.82, 0.14).sort((first, second) => first.x - second.x);
  const [from, to] = [edge[0], edge.at(-1)];
  const tracing = {
    ruler: { from: { x: 160, y: 410 }, to: { x: 640, y: 410 }, millimetres: 30 },
    length: from && to ? { from, to } : null,
    outline: null,
  };
  return { ...FRAME, background: skin.base, body: body.join(''), tracing };
}

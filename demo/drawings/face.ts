import {
  type Box,
  type Drawing,
  glow,
  line,
  moved,
  oval,
  region,
  rim,
  seededRandom,
  shape,
  type Skin,
  skinTexture,
  specks,
  times,
} from './svg';

export interface Face {
  seed: number;
  skin: Skin;
  hair: string;
  iris: string;
  lips: string;
  /** Each of these runs from 0 (none) to 1. */
  noseHump: number;
  bruising: number;
  acne: number;
}

const INK = '#2b1d19';

function eye({ skin, iris, hair, bruising }: Face, x: number, stretch: number, gaze = 0): string {
  const opening = 'M-31 3C-20 -15 14 -19 32 -1C18 14 -14 15 -31 3Z';
  return moved(
    `translate(${x} 340) scale(${stretch} 1)`,
    glow(-4, -6, 54, 36, skin.shade, 0.6),
    glow(-6, 22, 48, 26, '#6d3f78', 0.65 * bruising),
    region(
      opening,
      '#f6f1ec',
      oval(gaze, -3, 13, 13, iris),
      oval(gaze, -3, 6, 6, INK),
      oval(gaze + 4, -7, 2.5, 2.5, '#fff'),
    ),
    line('M-31 3C-20 -15 14 -19 32 -1l4 -2', INK, 3.2),
    line('M-26 -11C-12 -25 16 -26 32 -11M-24 8C-8 15 16 14 30 2', skin.mark, 1.3, 0.5),
    shape('M-36 -32C-34 -44 10 -53 26 -46Q38 -40 44 -30C24 -43 -4 -38 -36 -32Z', hair),
  );
}

function mouth({ lips }: Face, x: number, left: number, right: number): string {
  return moved(
    `translate(${x} 495)`,
    shape(`M${-left} 0Q-24 -12 -12 -15L0 -11L12 -15Q26 -12 ${right} 0C30 30 -28 30 ${-left} 0Z`, lips),
    line(`M${-left} 0Q-16 -2 0 3Q16 -2 ${right} 0`, INK, 2, 0.6),
    glow(0, 12, 22, 6, '#fff', 0.3),
  );
}

function ear({ skin }: Face, x: number, stretch: number): string {
  return moved(
    `translate(${x} 372) scale(${stretch} 1)`,
    shape('M-8 -28C4 -56 40 -50 38 -14C37 12 22 24 16 40C8 54 -10 46 -10 28Z', skin.base),
    glow(12, -2, 22, 34, skin.shade, 0.9),
    line('M0 -22C10 -44 32 -38 29 -12C27 6 18 12 12 22M2 -8C14 -18 20 4 6 14', skin.mark, 2, 0.5),
  );
}

function cheek({ seed, acne }: Face, x: number, width: number): string {
  const box: Box = [x - width / 2, 385, width, 105];
  const count = Math.round(34 * acne);
  return (
    glow(x, 425, width * 0.85, 66, '#d4574e', 0.16 + 0.28 * acne) +
    specks(seed + x, count, box, 6, '#cf4a44', 0.35) +
    specks(seed + x, count, box, 2.8, '#b5302f', 0.85)
  );
}

function head({ seed, skin }: Face, outline: string, ...features: string[]): string {
  return region(
    outline,
    skin.base,
    rim(outline, skin.shade, 54),
    skinTexture(seed, [100, 130, 400, 520], skin, 0.9),
    ...features,
  );
}

/** Hair that is combed from points along its front edge towards one gathering point. */
function hairstyle({ seed, hair }: Face, outline: string, gather: string): string {
  const random = seededRandom(seed);
  const strands = times(260, (index) => {
    const [x, y] = [120 + random() * 380, 130 + random() * 350];
    return line(
      `M${x} ${y}Q${x + (x - 300) * 0.2} ${y - 120} ${gather}`,
      index % 2 ? '#fff' : '#000',
      1.2,
      index % 2 ? 0.07 : 0.2,
    );
  });
  return region(outline, hair, strands);
}

function shoulders({ seed, skin }: Face, placement: string): string {
  const neck = 'M230 480L228 605C214 650 120 662 30 705L-20 920H620L570 705C480 662 386 650 372 605L370 480Z';
  const gown = 'M186 644C220 745 380 745 414 644C470 662 560 680 590 730L650 920H-50L10 730C40 680 130 662 186 644Z';
  return moved(
    placement,
    region(
      neck,
      skin.base,
      rim(neck, skin.shade, 40),
      glow(300, 570, 130, 75, skin.shade, 1),
      specks(seed, 40, [190, 590, 220, 140], 1.6, skin.mark, 0.5),
    ),
    region(gown, '#dbe9ee', specks(seed, 260, [-20, 640, 640, 240], 3.4, '#4d7f9b', 0.8)),
    line('M186 644C220 745 380 745 414 644', '#8fb4c6', 9),
  );
}

function front(face: Face): string {
  const { skin, noseHump } = face;
  const bridge = 13 + 8 * noseHump;
  return [
    oval(300, 98, 62, 44, face.hair),
    shoulders(face, 'translate(0 0)'),
    ear(face, 446, 0.62),
    ear(face, 154, -0.62),
    head(
      face,
      'M300 130C205 130 152 200 152 320C152 400 165 460 200 515C230 560 265 585 300 585C335 585 370 560 400 515C435 460 448 400 448 320C448 200 395 130 300 130Z',
      glow(300, 250, 100, 56, '#fff', 0.2),
      cheek(face, 215, 76),
      cheek(face, 385, 76),
      eye(face, 238, -1),
      eye(face, 362, 1),
      glow(296 - bridge, 388, 13, 56, skin.shade, 0.85),
      glow(304 + bridge, 388, 13, 56, skin.shade, 0.85),
      glow(300, 400, 11, 44, '#fff', 0.3),
      glow(300, 447, 36, 13, skin.shade, 1),
      line(
        'M276 416C262 428 266 442 278 442M324 416C338 428 334 442 322 442M290 443Q300 449 310 443',
        skin.mark,
        2,
        0.6,
      ),
      oval(285, 440, 7, 3.2, INK, 0.65) + oval(315, 440, 7, 3.2, INK, 0.65),
      glow(300, 530, 38, 13, skin.shade, 0.8),
      mouth(face, 300, 50, 50),
    ),
    hairstyle(
      face,
      'M154 352C112 220 166 96 300 96C434 96 488 220 446 352C432 280 404 212 312 184C208 204 170 276 154 352Z',
      '300 70',
    ),
  ].join('');
}

function oblique(face: Face): string {
  const { skin, noseHump } = face;
  const ridge = `M238 326Q${232 - 26 * noseHump} ${378 - 14 * noseHump} 202 ${412 + 5 * noseHump}C192 430 206 442 226 446`;
  return [
    oval(432, 140, 58, 54, face.hair),
    shoulders(face, 'translate(52 0) scale(0.92 1)'),
    head(
      face,
      'M290 130C205 132 165 200 163 290C162 315 170 330 167 350C160 385 168 420 180 460C192 510 205 560 235 580C260 594 310 575 360 540C400 512 425 470 432 420C470 300 450 128 290 130Z',
      glow(250, 250, 84, 56, '#fff', 0.2),
      cheek(face, 340, 104),
      eye(face, 200, -0.68, 5),
      glow(204, 410, 26, 52, skin.shade, 0.8),
      shape(`${ridge}L258 430L256 336Z`, skin.base),
      eye(face, 306, 0.96, -6),
      glow(252, 396, 17, 56, skin.shade, 0.7),
      glow(232, 448, 36, 11, skin.shade, 0.9),
      line(`${ridge}M252 414C270 424 266 442 250 443`, skin.mark, 2, 0.6),
      oval(236, 439, 9, 3.4, INK, 0.65),
      glow(244, 530, 34, 12, skin.shade, 0.8),
      mouth(face, 238, 33, 56),
    ),
    hairstyle(
      face,
      'M163 284C140 170 204 96 310 96C440 96 504 200 484 320C478 390 450 440 420 474L424 380L402 366C396 290 352 204 246 186C196 200 172 236 163 284Z',
      '440 130',
    ),
    ear(face, 422, 0.85),
  ].join('');
}

function profile(face: Face): string {
  const { skin, noseHump, lips, iris, hair, bruising } = face;
  const tip = 412 + 9 * noseHump;
  const ridge = `Q${152 - 36 * noseHump} ${376 - 24 * noseHump} 116 ${tip}C106 ${tip + 16} 122 443 150 447`;
  return [
    oval(490, 190, 56, 58, hair),
    shoulders(face, 'translate(142 10) scale(0.7 1)'),
    head(
      face,
      `M300 130C220 130 175 180 163 260C160 290 158 305 165 328${ridge}C152 458 148 470 142 482C142 490 150 494 156 497C148 501 146 510 152 516C160 522 166 526 165 536C160 556 158 580 190 588C220 592 250 575 275 572C292 590 298 615 296 640Q350 650 408 622C398 570 405 520 425 470C490 400 500 130 300 130Z`,
      glow(350, 640, 110, 50, skin.base, 1),
      glow(322, 552, 84, 40, skin.shade, 0.8),
      line('M262 568C310 552 340 510 348 440', skin.shade, 5, 0.5),
      cheek(face, 255, 104),
      glow(204, 334, 42, 34, skin.shade, 0.7),
      glow(204, 362, 40, 26, '#6d3f78', 0.65 * bruising),
      region(
        'M190 328Q210 328 226 342Q208 351 192 350Q186 340 190 328Z',
        '#f6f1ec',
        oval(193, 338, 7, 12, iris),
        oval(190, 338, 3.5, 6, INK),
      ),
      line('M182 325Q206 326 227 342', INK, 3.2),
      shape('M172 306C180 292 220 290 244 310C220 300 196 302 172 306Z', hair),
      line('M160 416C180 422 178 444 160 444', skin.mark, 2, 0.6),
      oval(148, 438, 10, 3.4, INK, 0.65),
      shape('M138 476Q166 484 192 499Q172 518 146 522Z', lips),
      line('M154 497L192 499', INK, 2, 0.6),
    ),
    hairstyle(
      face,
      'M176 206C184 130 250 98 330 98C450 98 506 200 494 310C488 390 450 440 418 490C392 460 380 410 366 376L318 372C312 320 276 290 266 240C246 206 210 196 176 206Z',
      '500 180',
    ),
    ear(face, 346, 1.1),
  ].join('');
}

const POSES = { front, oblique, profile };

/** `side` is the cheek that faces the camera. */
export function drawFace(face: Face, pose: keyof typeof POSES, side: 'left' | 'right' = 'left'): Drawing {
  const figure =
    side === 'left'
      ? POSES[pose](face)
      : moved('translate(600 0) scale(-1 1)', POSES[pose]({ ...face, seed: face.seed + 7 }));
  return { width: 600, height: 800, background: '#5f8db0', body: glow(300, 340, 460, 520, '#a9c9df', 0.9) + figure };
}

import { across, curves, ellipse, paired, placed, WIDE_SHEET } from './pen';
import type { Drawing } from './pen';

// Crowns from the cheek's side, one unit wide and high: the biting edge is at 0 and the gum at -1.
const CROWNS = {
  incisor: '0,0 36,-1 48,-12 47,-50 30,-86 0,-100 -30,-86 -47,-50 -48,-12 -36,-1 0,0',
  pointed: '0,4 24,-6 47,-26 44,-60 26,-89 0,-100 -26,-89 -44,-60 -47,-26 -24,-6 0,4',
  molar: '0,-9 24,1 46,-16 48,-55 32,-91 0,-100 -32,-91 -48,-55 -46,-16 -24,1 0,-9',
};

/** Its kind, its left and right edges, the level of its biting edge, and its height. */
type Tooth = [kind: keyof typeof CROWNS, left: number, right: number, edge: number, height: number];

/** A negative height hangs the crown below its biting edge, as in the lower jaw. */
function row(teeth: Tooth[]): string {
  return teeth
    .map(([kind, left, right, y, height]) =>
      placed(curves(CROWNS[kind]), { x: (left + right) / 2, y, scaleX: (right - left) / 98, scaleY: height / 100 }),
    )
    .join('');
}

export const FRONT_BITE: Drawing = {
  ...WIDE_SHEET,
  outline: across('0,58 50,50 116,60 166,94 184,148', '0,246 56,244 120,230 166,198 184,148'),
  detail: paired(
    row([
      ['incisor', 0, 44, 158, 58],
      ['incisor', 44, 77, 154, 47],
      ['pointed', 77, 105, 153, 52],
      ['pointed', 105, 126, 149, 40],
      ['pointed', 126, 143, 146, 33],
      ['molar', 143, 161, 143, 27],
      ['incisor', 0, 28, 160, -38],
      ['incisor', 28, 57, 159, -39],
      ['pointed', 57, 87, 158, -44],
      ['pointed', 87, 111, 156, -36],
      ['pointed', 111, 131, 152, -31],
      ['molar', 131, 155, 147, -27],
    ]),
  ),
  landmarks: 'M0,28L0,272M-194,156L194,156',
  sides: { y: 262, rightAt: -170 },
};

/** The patient's right side: molars to the left of the picture, incisors to the right. */
export const BUCCAL_RIGHT: Drawing = {
  ...WIDE_SHEET,
  outline: curves(
    '-186,146 -166,98 -96,68 0,54 96,52 156,70 180,116 180,176 154,224 90,246 0,242 -96,224 -166,192 -186,146',
  ),
  detail: row([
    ['molar', -158, -118, 142, 30],
    ['molar', -118, -62, 148, 38],
    ['pointed', -62, -24, 151, 42],
    ['pointed', -24, 18, 153, 48],
    ['pointed', 18, 66, 155, 60],
    ['incisor', 66, 104, 155, 52],
    ['incisor', 104, 140, 158, 62],
    ['incisor', 140, 157, 157, 58],
    ['molar', -150, -104, 146, -30],
    ['molar', -104, -44, 152, -36],
    ['pointed', -44, -4, 155, -39],
    ['pointed', -4, 38, 158, -43],
    ['pointed', 38, 78, 159, -50],
    ['incisor', 78, 106, 159, -43],
    ['incisor', 106, 128, 161, -40],
    ['incisor', 128, 143, 161, -38],
  ]),
  landmarks: 'M-194,153L194,153M42,28L42,272',
};

const BLADE = curves('0,-9 12,-7 17,-2 13,5 0,11 -13,5 -17,-2 -12,-7 0,-9', '-12,-2 0,-4 12,-2');
const CANINE = curves('0,-13 11,-8 14,0 9,10 0,14 -9,10 -14,0 -11,-8 0,-13', '-9,-1 0,-5 9,-1');
const PREMOLAR = ellipse(0, 0, 13, 17) + curves('-7,-1 0,1 7,-1');
const MOLAR =
  curves('0,-19 13,-20 20,-11 20,10 13,20 0,19 -13,20 -20,10 -20,-11 -13,-20 0,-19', '-13,1 -5,-2 4,2 13,-1') +
  'M-4,-2L-2,-13M4,2L2,13';

/** Seen from the biting side, with the incisors at the top. */
const ARCH = paired(
  placed(BLADE, { x: 18, y: 48, degrees: 10 }) +
    placed(BLADE, { x: 48, y: 60, degrees: 34, scaleX: 0.85 }) +
    placed(CANINE, { x: 69, y: 81, degrees: 54 }) +
    placed(PREMOLAR, { x: 81, y: 107, degrees: 70 }) +
    placed(PREMOLAR, { x: 90, y: 133, degrees: 73 }) +
    placed(MOLAR, { x: 99, y: 167, degrees: 77 }) +
    placed(MOLAR, { x: 106, y: 207, degrees: 82, scaleX: 0.95 }),
);
const ARCH_RIM = across('0,24 50,33 92,64 120,120 137,184 140,232 120,252');
const upsideDown = (path: string): string => placed(path, { y: WIDE_SHEET.height, scaleY: -1 });
const ARCH_MIDLINE = 'M0,12L0,288';

export const OCCLUSAL_UPPER: Drawing = {
  ...WIDE_SHEET,
  outline: ARCH_RIM,
  // The palate's ridges tell the two arches apart.
  detail: ARCH + ellipse(0, 72, 4, 7) + paired(curves('7,90 20,83 36,88', '7,106 26,99 46,107', '8,123 28,118 50,127')),
  landmarks: ARCH_MIDLINE,
};

export const OCCLUSAL_LOWER: Drawing = {
  ...WIDE_SHEET,
  outline: upsideDown(ARCH_RIM),
  detail: upsideDown(ARCH + across('0,92 28,100 52,136 66,190 70,246')),
  landmarks: ARCH_MIDLINE,
};

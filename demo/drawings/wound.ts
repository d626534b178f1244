import { movePoint } from '@clinic-photos/domain';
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

/** An ulcer around the origin, about 5 cm across at 60 units to the centimetre. `healed` runs from 0 to 1. */
function ulcer(healed: number): string {
  const open = 1 - healed;
  const bed = blob(11, 0, 0, 145 * open, 96 * open);
  return [
    glow(0, 0, 330, 240, '#b8403f', 0.15 + 0.5 * open),
    shape(blob(11, 0, 0, 166, 114), '#d99a92', 0.55),
    shape(blob(11, 0, 0, 152, 102), '#e9b3aa', 0.85),
    specks(12, 90, [-110, -70, 220, 140], 4, '#f6d5cd', 0.6),
    open > 0
      ? region(
          bed,
          '#b23a3c',
          specks(13, 420, [-170, -120, 340, 240], 7, '#d9625c', 0.8),
          specks(14, 200, [-170, -120, 340, 240], 4, '#7e2027', 0.7),
          shape(
            blob(15, -34, -12, 62 * open, 36 * open, 0.45) + blob(16, 62, 34, 30 * open, 20 * open, 0.4),
            '#e2c878',
            open ** 2,
          ),
          rim(bed, '#5e151c', 30),
          specks(17, 40, [-110, -70, 220, 140], 2, '#fff', 0.8),
        )
      : line('M-48 6Q-20 -10 4 0T52 -4', '#c98780', 6, 0.7),
  ].join('');
}

export function drawWoundCloseUp(skin: Skin, healed: number): Drawing {
  const body = [
    glow(400, -90, 900, 240, skin.shade, 1) + glow(400, 690, 900, 240, skin.shade, 1),
    skinTexture(21, [-60, -60, 920, 720], skin, 2.2),
    moved('translate(400 255) rotate(-8)', ulcer(healed)),
    moved('translate(130 450)', ruler(9, 60)),
  ];
  const lie = { a: Math.cos(-8 * (Math.PI / 180)), b: Math.sin(-8 * (Math.PI / 180)), x: 400, y: 255 };
  const outline = blobEdge(11, 0, 0, 145 * (1 - healed), 96 * (1 - healed)).map((point) => movePoint(lie, point));
  const tracing = {
    ruler: { from: { x: 130, y: 450 }, to: { x: 430, y: 450 }, millimetres: 50 },
    length: null,
    outline,
  };
  return { width: 800, height: 600, background: skin.base, body: body.join(''), ...(healed < 1 && { tracing }) };
}

export function drawWoundOnLeg(skin: Skin, healed: number): Drawing {
  const leg =
    'M-80 236C40 222 90 236 170 250C300 268 440 300 540 304C590 302 610 250 636 190C650 156 650 108 680 92C706 82 724 104 722 140C720 190 730 220 720 270C712 320 736 372 728 412C720 452 664 452 630 432C590 410 550 408 500 412C400 420 300 470 180 462C100 456 40 424 -80 440Z';
  const body = [
    times(9, (fold) =>
      line(`M${fold * 120 - 140} -60q70 300 ${fold * 9 - 20} 720`, fold % 2 ? '#fff' : '#123', 22, 0.05),
    ),
    specks(22, 900, [-60, -60, 920, 720], 1.6, '#1f5560', 0.5),
    glow(330, 450, 520, 70, '#0c2a30', 0.6),
    region(
      leg,
      skin.base,
      rim(leg, skin.shade, 70),
      skinTexture(23, [-60, 80, 800, 400], skin, 1.2),
      glow(622, 362, 34, 30, skin.shade, 0.9) + glow(618, 356, 20, 18, '#fff', 0.25),
      line('M676 96Q690 120 684 146M700 92Q708 116 704 138', skin.mark, 2, 0.4),
      moved('translate(440 352) rotate(-4) scale(0.27)', ulcer(healed)),
    ),
  ];
  return { width: 800, height: 600, background: '#4b929b', body: body.join('') };
}

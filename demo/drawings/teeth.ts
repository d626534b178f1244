import {
  type Drawing,
  glow,
  line,
  moved,
  region,
  rim,
  seededRandom,
  shape,
  type Skin,
  skinTexture,
  specks,
} from './svg';

export interface Bite {
  /** From 0 (straight) to 1. */
  crowding: number;
  enamel: string;
  braces: boolean;
}

// From the midline outwards, as seen from the front.
const UPPER_WIDTHS = [78, 58, 50, 36, 28, 24];
const LOWER_WIDTHS = [48, 48, 48, 42, 34, 30];

function tooth(width: number, height: number, depth: number, { enamel, braces }: Bite): string {
  const half = width / 2;
  const crown = `M${-half} ${-height * 0.25}C${-half} ${-height * 1.24} ${half} ${-height * 1.24} ${half} ${-height * 0.25}Q${half} 0 ${half * 0.6} 0Q0 4 ${-half * 0.6} 0Q${-half} 0 ${-half} ${-height * 0.25}Z`;
  const bracket =
    shape('M-10 -9H10V9H-10Z', '#98a1a9') +
    line('M-5 -10V10M5 -10V10', '#e6ebef', 3) +
    line(`M${-half - 2} 0H${half + 2}`, '#68727b', 3);
  return [
    line(crown, '#a8434f', 5, 0.5),
    region(
      crown,
      enamel,
      rim(crown, '#a58f68', 16),
      glow(-half * 0.25, -height * 0.5, half * 0.45, height * 0.3, '#fff', 0.8),
      shape(crown, '#3b1a18', depth * 0.07),
    ),
    braces ? moved(`translate(0 ${-height * 0.42})`, bracket) : '',
  ].join('');
}

/** One jaw's teeth, hanging towards y = 0; `curve` bends the arch at its ends. */
function arch(seed: number, widths: number[], height: number, curve: number, bite: Bite): string {
  const random = seededRandom(seed);
  const teeth = [-1, 1].flatMap((side) =>
    widths.map((width, depth) => {
      const x = side * (widths.slice(0, depth).reduce((sum, each) => sum + each, 0) + width / 2);
      const stray = (reach: number): number => (random() - 0.5) * reach * bite.crowding * (depth < 3 ? 1 : 0.3);
      const placement = `translate(${x + stray(18)} ${curve * (x / 260) ** 2 + stray(30)}) rotate(${stray(32)})`;
      return moved(placement, tooth(width, height * (1 - depth * 0.085), depth, bite));
    }),
  );
  return teeth.reverse().join('');
}

export function drawBite(skin: Skin, bite: Bite): Drawing {
  const opening = 'M60 300C50 150 220 96 400 116C580 96 750 150 740 300C748 450 580 500 400 492C220 500 52 450 60 300Z';
  const gum = (outline: string, seed: number): string =>
    region(outline, '#dd858b', rim(outline, '#a8434f', 40), specks(seed, 700, [80, 90, 640, 420], 2, '#b44c5a', 0.5));
  const body = [
    skinTexture(41, [-60, -60, 920, 720], skin, 2),
    line(opening, '#b4585d', 64) + line(opening, '#cf7b7c', 26, 0.6),
    region(
      opening,
      '#38131a',
      gum('M116 258C110 60 690 60 684 258Q400 300 116 258Z', 42),
      gum('M140 322Q400 380 660 322C680 560 120 560 140 322Z', 43),
      moved('translate(400 312) scale(1 -1)', arch(44, LOWER_WIDTHS, 92, 26, bite)),
      moved('translate(400 326)', arch(45, UPPER_WIDTHS, 112, -34, bite)),
      rim(opening, '#38131a', 40),
    ),
    line('M150 140C20 190 20 410 150 466M650 140C780 190 780 410 650 466M50 300H-80M750 300H880', '#eaf4f8', 40, 0.55),
  ];
  return { width: 800, height: 600, background: skin.base, body: body.join('') };
}

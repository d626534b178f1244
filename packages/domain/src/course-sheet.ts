import type { Course, CourseRow, CourseVisit } from './course';
import {
  type Box,
  type Drawing,
  type Mark,
  onPaper,
  setLines,
  setParagraph,
  type TextStyle,
  wrapText,
} from './drawing';
import { centredIn, drawPane, wholePane } from './framing';
import type { Media } from './records/media';
import { groupBy } from './course/catalogue';

export interface CourseSheet {
  course: Course;
  /** Up to two blocks of lines, side by side at the head of each page. The first line of each is bold. */
  heading: readonly (readonly string[])[];
  nameVisit: (visit: CourseVisit) => string;
  nameSite: (row: CourseRow) => string;
  nameView: (row: CourseRow) => string;
  /** What was measured on a photo, or nothing. */
  sizeOn: (photo: Media) => string;
}

/** A place in a band stays empty where a visit lacks that view, so that the columns hold. */
type Cell = { photo: Media | undefined; caption: string } | { words: string };

interface Band {
  title: string;
  cells: Cell[];
}

/** A4 on its side, at eight pixels to the millimetre. It fits Letter too. */
const PAGE = { width: 2376, height: 1680 };
const MARGIN = 80;
const HEAD = 170;
const GAP = 16;
const MAX_VIEWS_ACROSS = 6;
const MAX_VISITS_ACROSS = 4;
const MAX_BANDS = 3;
const STYLES = {
  head: { size: 42, bold: true, color: '#000000' },
  title: { size: 30, bold: true, color: '#000000' },
  detail: { size: 28, bold: false, color: '#4A4A50' },
  caption: { size: 24, bold: false, color: '#4A4A50', centered: true },
} as const;
const LINE = 46;

/** The orthodontic composite: the face on top, the arches either side of the visit's name, and the bite below. */
const EIGHT_UP = [
  ['dental.profile-right', 'dental.face-rest', 'dental.face-smile'],
  ['dental.occlusal-upper', null, 'dental.occlusal-lower'],
  ['dental.buccal-right', 'dental.front-bite', 'dental.buccal-left'],
];

/** With fewer, the page would be mostly gaps. */
const MIN_VIEWS_FOR_EIGHT_UP = 5;

/** As few groups as hold them all, of nearly equal size. */
function evenGroups<Item>(items: readonly Item[], most: number): Item[][] {
  const size = Math.ceil(items.length / Math.ceil(items.length / most));
  return [...groupBy([...items.entries()], ([index]) => `${Math.floor(index / size)}`).values()].map((group) =>
    group.map(([, item]) => item),
  );
}

const joined = (...parts: string[]): string => parts.filter(Boolean).join(' · ');

function pagesOf({ course, nameVisit, nameSite, nameView, sizeOn }: CourseSheet): Band[][] {
  const cell = (photo: Media | undefined, name: string): Cell => ({
    photo,
    caption: photo ? joined(name, sizeOn(photo)) : '',
  });
  const viewCell = (row: CourseRow | undefined, { key }: CourseVisit): Cell =>
    cell(row?.byVisit.get(key)?.at(-1), row ? nameView(row) : '');
  const visitsOf = (rows: readonly CourseRow[]): CourseVisit[] =>
    course.visits.filter(({ key }) => rows.some(({ byVisit }) => byVisit.has(key)));
  const overTime = (row: CourseRow): Band[] => {
    const cells = course.visits.flatMap((visit) =>
      (row.byVisit.get(visit.key) ?? []).map((photo) => cell(photo, nameVisit(visit))),
    );
    return evenGroups(cells, MAX_VISITS_ACROSS).map((group) => ({
      title: joined(nameSite(row), nameView(row)),
      cells: group,
    }));
  };

  const pages: Band[][] = [];
  const others: Band[] = [];
  for (const rows of groupBy(course.rows, ({ site }) => site.key).values()) {
    const site = nameSite(rows[0]);
    const ofComposite = rows.filter(({ view }) => view && EIGHT_UP.flat().includes(view));
    const dental = ofComposite.length >= MIN_VIEWS_FOR_EIGHT_UP ? ofComposite : [];
    for (const visit of visitsOf(dental)) {
      const at = (view: string | null): Cell =>
        view
          ? viewCell(
              dental.find((row) => row.view === view),
              visit,
            )
          : { words: joined(site, nameVisit(visit)) };
      pages.push(EIGHT_UP.map((views) => ({ title: '', cells: views.map(at) })));
    }
    // Several views go across, one visit below another. One or two views read better along their visits.
    const views = rows.filter((row) => row.view && !dental.includes(row));
    const across = views.length > 2 ? views : [];
    for (const group of evenGroups(across, MAX_VIEWS_ACROSS)) {
      const bandOf = (visit: CourseVisit): Band => ({
        title: joined(site, nameVisit(visit)),
        cells: group.map((row) => viewCell(row, visit)),
      });
      pages.push(...evenGroups(visitsOf(group).map(bandOf), MAX_BANDS));
    }
    others.push(...rows.filter((row) => !dental.includes(row) && !across.includes(row)).flatMap(overTime));
  }
  return [...pages, ...evenGroups(others, MAX_BANDS)];
}

/** One line, cut short where it would not fit. */
function line(text: string, style: TextStyle, { x, y, width }: Omit<Box, 'height'>): Mark[] {
  const [first = '', ...rest] = wrapText(text.replace(/\s+/g, ' '), width / style.size - 1);
  return setLines([rest.length > 0 ? `${first}…` : first], style, { x: style.centered ? x + width / 2 : x, y }).marks;
}

function drawCell(cell: Cell, room: Box): Mark[] {
  if ('words' in cell) {
    const middle = { x: room.x + room.width / 2, y: room.y + room.height / 2 - LINE, width: room.width };
    return setParagraph(cell.words, { ...STYLES.title, centered: true }, middle).marks;
  }
  if (!cell.photo) return [];
  const pane = wholePane(cell.photo);
  const { a: scale, x } = centredIn(pane.frame, room);
  const box = { x: room.x + x, y: room.y, width: pane.frame.width * scale, height: pane.frame.height * scale };
  const under = { x: room.x + room.width / 2, y: box.y + box.height + 4, width: room.width };
  return [drawPane(cell.photo, pane, box), ...setParagraph(cell.caption, STYLES.caption, under).marks];
}

function drawBands(bands: readonly Band[], top: number): Mark[] {
  const cells = bands.flatMap((band) => band.cells);
  const across = Math.max(...bands.map((band) => band.cells.length));
  const width = (PAGE.width - 2 * MARGIN + GAP) / across - GAP;
  const titled = bands.some(({ title }) => title) ? LINE : 0;
  const captionLines = (cell: Cell): number =>
    'caption' in cell ? wrapText(cell.caption, width / STYLES.caption.size).length : 0;
  const words = titled + Math.max(...cells.map(captionLines)) * STYLES.caption.size * 1.4 + GAP;
  const heightAt = (cell: Cell): number => {
    const frame = 'photo' in cell && cell.photo && wholePane(cell.photo).frame;
    return frame ? (width * frame.height) / frame.width : 0;
  };
  const height = Math.min((PAGE.height - top - MARGIN) / bands.length - words, Math.max(...cells.map(heightAt)));
  return bands.flatMap(({ title, cells: inBand }, row) => {
    const y = top + row * (height + words);
    return [
      ...line(title, STYLES.title, { x: MARGIN, y, width: PAGE.width - 2 * MARGIN }),
      ...inBand.flatMap((cell, column) =>
        drawCell(cell, { x: MARGIN + column * (width + GAP), y: y + titled, width, height }),
      ),
    ];
  });
}

/** An episode's photos, views by visits, as pages to print. Each photo is whole and as it was taken. */
export function drawCourseSheet(sheet: CourseSheet): Drawing[] {
  const pages = pagesOf(sheet);
  const inner = PAGE.width - 2 * MARGIN;
  const head = sheet.heading.flatMap((lines, side) => {
    const [x, width] = side === 0 ? [MARGIN, inner * 0.66] : [MARGIN + inner * 0.68, inner * 0.32];
    return lines.flatMap((text, row) =>
      line(text, row === 0 ? STYLES.head : STYLES.detail, { x, y: MARGIN + (row === 0 ? -14 : 6 + 40 * row), width }),
    );
  });
  const top = MARGIN + (head.length > 0 ? HEAD : 0);
  if (head.length > 0) head.push({ kind: 'box', x: MARGIN, y: top - 28, width: inner, height: 2, color: '#C7C7CC' });
  return pages.map((bands, index) => {
    const foot = { x: MARGIN, y: PAGE.height - MARGIN, width: inner };
    return onPaper(PAGE, [
      ...head,
      ...drawBands(bands, top),
      ...line(`Page ${index + 1} of ${pages.length}`, STYLES.caption, foot),
    ]);
  });
}

import type { Episode, Phase } from '@clinic-photos/domain';
import type { Animated } from 'react-native';
import type { CourseVisit as Visit } from '@clinic-photos/domain';

/** A tile's own padding makes up the rest of the page's 16. */
export const GRID_INSET = 14;

const CELL_WIDTHS = { least: 108, most: 240 };
const SPARE_COLUMNS = 2;

export interface Column {
  key: string;
  date: string;
  /** Null for today's visit while it has no photo yet. */
  phase: Phase | null;
}

/** What the rows of one course share. */
export interface Grid {
  episode: Episode;
  /** The columns near the screen, which start `lead` from the grid's edge. */
  columns: readonly Column[];
  lead: number;
  cellWidth: number;
  viewportWidth: number;
  scrolledX: Animated.Value;
}

/** `openDate` adds a column to photograph into, unless that day already has a visit. */
export function columnsOf(visits: readonly Visit[], openDate: string | null): Column[] {
  const open = openDate !== null && visits.every(({ date }) => date < openDate);
  return open ? [...visits, { key: 'today', date: openDate, phase: null }] : [...visits];
}

export function cellWidthFor(viewportWidth: number, columnCount: number): number {
  const even = Math.floor((viewportWidth - 2 * GRID_INSET) / columnCount);
  return Math.min(CELL_WIDTHS.most, Math.max(CELL_WIDTHS.least, even));
}

/** From and up to which column to mount, since a wound may be photographed daily for months. */
export function columnsNear(first: number, viewportWidth: number, cellWidth: number): [number, number] {
  return [Math.max(0, first - SPARE_COLUMNS), first + Math.ceil(viewportWidth / cellWidth) + 1 + SPARE_COLUMNS];
}

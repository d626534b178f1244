import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { COLUMN_WIDTHS } from '@/theme';
import type { ChartRow } from './chart-rows';
import type { Selection } from './useSelection';

export const PAGE_INSET = 16;
/** A tile's own padding makes up the rest of the card's 16. */
export const GRID_INSET = 14;

const MIN_COLUMNS = 3;
const MIN_TILE_WIDTH = 160;
const ROOMY_FROM = 760;

/** The chart fits the room that it is given, which beside the patient list is not the window. */
export interface ChartShape {
  width: number;
  roomy: boolean;
  columns: number;
}

/** What the rows of one chart share. */
export interface ChartView {
  chart: Chart;
  patient: Patient;
  shape: ChartShape;
  retaken: ReadonlySet<string>;
  selection: Selection;
}

export function chartShape(room: number): ChartShape {
  const width = Math.min(room, COLUMN_WIDTHS.wide) - 2 * PAGE_INSET;
  const columns = Math.max(MIN_COLUMNS, Math.floor((width - 2 * GRID_INSET) / MIN_TILE_WIDTH));
  return { width, roomy: room >= ROOMY_FROM, columns };
}

export function tileSize({ width, columns }: ChartShape): number {
  return Math.floor((width - 2 * GRID_INSET) / columns);
}

const USUAL_HEIGHTS = {
  summary: 210,
  empty: 240,
  episode: 58,
  course: 45,
  note: 60,
  visit: 48,
  comparisons: 44,
  comparison: 80,
  episodeEnd: 30,
  movedAway: 90,
  waysBack: 90,
} as const;

export function usualHeight(row: ChartRow, shape: ChartShape): number {
  const { type } = row;
  if (type === 'course' && (row.glance.map || row.glance.pairs.length > 0)) return 280;
  return type === 'tiles' ? tileSize(shape) : USUAL_HEIGHTS[type];
}

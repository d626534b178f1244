import { courseOf } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { mediaInChartOrder } from '@/components/chart/visits';

export interface Paging {
  pages: readonly Media[];
  index: number;
  onShow: (media: Media) => void;
}

/** The whole chart, or one episode's course view by view. */
export function pagesOf(chart: Chart, courseEpisodeId: string | undefined): Media[] {
  if (!courseEpisodeId) return mediaInChartOrder(chart);
  return courseOf(chart, courseEpisodeId).rows.flatMap(({ photos }) => photos);
}

/** Does nothing past either end. */
export function showPage({ pages, onShow }: Paging, index: number): void {
  const media = pages[index];
  if (media) onShow(media);
}

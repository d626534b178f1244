import { derivedId } from '../charts/ledger';
import { calendarDateOf, daysBetween } from '../dates';
import type { Phase } from '../fields';
import type { Episode, EpisodeDetails, EpisodeKind } from '../records/episode';
import type { Media } from '../records/media';
import { catalogueOf, type ChartCourse, type Shot } from './catalogue';
import type { SiteLabel } from './sites';

/** For a planned or monitoring episode, `procedureDate` is the day that it began. */
export type Dated = Pick<Episode, 'procedureDate' | 'kind'>;

/** Long enough for a review at one year that comes late. */
const LAPSES_AFTER_DAYS = 400;
/** Surgery counts 30 days as the post-operative period. */
const POST_OPERATIVE_DAYS = 30;
const DAYS_PER_YEAR = 365.25;

export const kindOf = ({ kind }: Dated): EpisodeKind => kind ?? 'procedure';

/** The episode that the camera starts. Its id follows from the chart and the day, so two devices start the same one. */
export function visitEpisode(
  chartId: string,
  date: string,
  { movedMedia = [], records }: { movedMedia?: readonly Media[]; records?: { episode: readonly Episode[] } } = {},
): EpisodeDetails & { id: string } {
  // The day's first may have been moved to another patient, or merged into another episode.
  const gone = new Set([
    ...movedMedia.map(({ episodeId }) => episodeId),
    ...(records?.episode ?? []).flatMap(({ id, mergedIntoId }) => (mergedIntoId ? id : [])),
  ]);
  let id = derivedId('visit', chartId, date);
  while (gone.has(id)) id = derivedId(id);
  return { id, title: 'Visit', kind: 'monitoring', procedureDate: date };
}

/** The episode with the procedure, photo or creation nearest to the date, unless all of those are long past. */
export function currentEpisode(chart: ChartCourse, date: string): Episode | null {
  const daysAway = (other: string): number => Math.abs(daysBetween(other, date));
  const photoDates = new Map(chart.episodes.map(({ id }) => [id, new Set<string>()]));
  for (const shot of catalogueOf(chart).current) photoDates.get(shot.photo.episodeId)?.add(shot.date);
  const ranked = chart.episodes.map((episode) => {
    const dates = [episode.procedureDate, calendarDateOf(episode.createdAt), ...(photoDates.get(episode.id) ?? [])];
    const startDays = kindOf(episode) === 'procedure' ? daysAway(episode.procedureDate) : LAPSES_AFTER_DAYS;
    return { episode, idleDays: Math.min(...dates.map(daysAway)), startDays };
  });
  const isAwaited = (episode: Episode): boolean => kindOf(episode) === 'planned' || episode.procedureDate >= date;
  const [nearest] = ranked
    .filter(({ episode, idleDays }) => isAwaited(episode) || idleDays <= LAPSES_AFTER_DAYS)
    .sort((first, second) => first.idleDays - second.idleDays || first.startDays - second.startDays);
  return nearest?.episode ?? null;
}

/**
 * The phase of a new set of one site, given that site's shots in the episode. On the day of a procedure the date
 * cannot tell, so it is Post only once this site has been photographed that day.
 */
export function suggestPhase(episode: Dated | null, siteShots: readonly Pick<Shot, 'date'>[], date: string): Phase {
  if (!episode || kindOf(episode) === 'planned') return 'pre';
  if (kindOf(episode) === 'monitoring') return siteShots.some((shot) => shot.date <= date) ? 'followup' : 'pre';
  const days = daysBetween(episode.procedureDate, date);
  if (days > POST_OPERATIVE_DAYS) return 'followup';
  return days > 0 || (days === 0 && siteShots.some((shot) => shot.date === date)) ? 'post' : 'pre';
}

/** Where a photo of that date most likely belongs. Without a site, the phase goes by all of the episode's photos. */
export function suggestFiling(
  chart: ChartCourse,
  date: string,
  site?: SiteLabel,
  episode = currentEpisode(chart, date),
): { episode: Episode | null; phase: Phase } {
  const { current, siteOf } = catalogueOf(chart);
  const key = site && siteOf(site).key;
  const shots = current.filter((shot) => shot.photo.episodeId === episode?.id && (!site || shot.site.key === key));
  return { episode, phase: suggestPhase(episode, shots, date) };
}

const counted = (count: number, unit: string): string => `${count} ${unit}${count === 1 ? '' : 's'}`;

/** In the unit that a clinic would use: days for a fortnight, weeks to 12, months to two years, then years. */
export function describeDays(days: number): string {
  if (days < 14) return days === 7 ? '1 week' : counted(days, 'day');
  const weeks = Math.round(days / 7);
  if (weeks <= 12) return days % 7 === 0 ? counted(weeks, 'week') : counted(days, 'day');
  const months = Math.round((days / DAYS_PER_YEAR) * 12);
  if (months < 24) return months === 12 ? '1 year' : counted(months, 'month');
  return counted(Math.round((days / DAYS_PER_YEAR) * 2) / 2, 'year');
}

/** A date's place in an episode, such as "3 days before", "Day 18", "Day 182 (6 months)" or "Baseline". */
export function describeVisit(episode: Dated, date: string, phase?: Phase): string {
  const kind = kindOf(episode);
  const days = daysBetween(episode.procedureDate, date);
  if (kind === 'planned') return 'Consultation';
  if (kind === 'monitoring' && (phase === 'pre' || days < 0)) return phase === 'pre' ? 'Baseline' : 'Earlier';
  if (days < 0) return `${describeDays(-days)} before`;
  if (days === 0 && kind === 'procedure') return 'Procedure day';
  return days > 87 ? `Day ${days} (${describeDays(days)})` : `Day ${days}`;
}

const DATE_LABELS = { procedure: 'Procedure date', planned: 'Planned since', monitoring: 'Monitored since' } as const;

/** The words that go before an episode's `procedureDate`. */
export const describeEpisodeDate = (episode: Dated): string => DATE_LABELS[kindOf(episode)];

import { currentShots, viewKey } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { groupBy, visitKey, visitsOf } from './visits';
import type { Visit } from './visits';

/** The photos that show the same thing, earliest first. */
export interface CourseView {
  key: string;
  photos: [Media, ...Media[]];
  byVisit: ReadonlyMap<string, readonly Media[]>;
}

export interface Course {
  visits: Visit[];
  views: CourseView[];
}

/** The photos that an episode's course is made of: none that was retaken, and no other kind of file. */
export function coursePhotos(chartMedia: readonly Media[], episodeId: string): Media[] {
  return currentShots(chartMedia).filter((media) => media.kind === 'photo' && media.episodeId === episodeId);
}

export function courseOf(chartMedia: readonly Media[], episodeId: string): Course {
  const photos = coursePhotos(chartMedia, episodeId);
  const views = [...groupBy(photos, (photo) => viewKey(photo, chartMedia))];
  return {
    visits: visitsOf(photos),
    views: views.map(([key, group]) => ({ key, photos: group, byVisit: groupBy(group, visitKey) })),
  };
}

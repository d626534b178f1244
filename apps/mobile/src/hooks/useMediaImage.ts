import type { Media } from '@clinic-photos/domain';
import type { Engine, Rendition } from '@clinic-photos/sync';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEngine, useStatus } from '@/engine';
import { useLocked } from '@/engine/lock';
import { createImageSource, PAUSE_BEFORE_ORIGINAL_MS } from '@/platform/image-source';
import { ImageCache } from './image-cache';
import { perEngine } from './per-engine';

const CACHE_BUDGET_BYTES = 48 * 1024 * 1024;
const BY_SHARPNESS: readonly Rendition[] = ['thumbnail', 'preview', 'content'];

const imageCacheOf = perEngine((engine) => {
  const cache = new ImageCache(CACHE_BUDGET_BYTES, createImageSource);
  engine.status.subscribe(({ session }) => {
    if (session.phase !== 'active') cache.clear();
  });
  return cache;
});

export interface MediaImage {
  /** The sharpest picture so far. */
  uri: string | null;
  rendition: Rendition | null;
  loading: boolean;
  /** Why the sharpest rendition that was asked for could not be read. */
  error: unknown;
}

const NOTHING_YET: MediaImage = { uri: null, rendition: null, loading: true, error: null };

const cacheKey = (media: Media, rendition: Rendition): string => `${media.id}/${rendition}`;

/** For use outside a screen. The address stays valid until `signal` aborts. */
export function holdThumbnail(engine: Engine, media: Media, signal: AbortSignal): Promise<string | null> {
  return imageCacheOf(engine).hold(cacheKey(media, 'thumbnail'), () => engine.files.read(media, 'thumbnail'), signal);
}

/** The renditions to read in turn, from the sharpest one that is already in memory. */
function renditionsToRead(cache: ImageCache, media: Media, upTo: Rendition): Rendition[] {
  const wanted = BY_SHARPNESS.slice(0, BY_SHARPNESS.indexOf(upTo) + 1).filter(
    (rendition) => rendition !== 'content' || media.kind === 'photo',
  );
  const inMemory = wanted.map((rendition) => cache.has(cacheKey(media, rendition)));
  return wanted.slice(Math.max(0, inMemory.lastIndexOf(true)));
}

async function sharpen(
  engine: Engine,
  media: Media,
  upTo: Rendition,
  signal: AbortSignal,
  show: (image: MediaImage) => void,
): Promise<void> {
  const cache = imageCacheOf(engine);
  const renditions = renditionsToRead(cache, media, upTo);
  let image = NOTHING_YET;
  for (const rendition of renditions) {
    if (rendition === 'content' && PAUSE_BEFORE_ORIGINAL_MS > 0 && !cache.has(cacheKey(media, rendition))) {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_BEFORE_ORIGINAL_MS));
    }
    if (signal.aborted || engine.status.getState().session.phase !== 'active') return;
    try {
      const uri = await cache.hold(cacheKey(media, rendition), () => engine.files.read(media, rendition), signal);
      if (uri) image = { ...image, uri, rendition, error: null };
    } catch (error) {
      image = { ...image, error };
    }
    if (signal.aborted) return;
    show({ ...image, loading: rendition !== renditions.at(-1) });
  }
}

/** The thumbnail at once, then each sharper picture up to `upTo` as it is read. */
export function useMediaImage(media: Media, upTo: Rendition = 'thumbnail'): MediaImage {
  const engine = useEngine();
  const online = useStatus((status) => status.online);
  const [shown, setShown] = useState({ mediaId: media.id, upTo, image: NOTHING_YET });
  // The lock drops every decrypted picture, and the unlock reads them again.
  const locked = useLocked();
  if (locked && shown.image !== NOTHING_YET) setShown({ ...shown, image: NOTHING_YET });

  const load = useEffectEvent((signal: AbortSignal) =>
    sharpen(engine, media, upTo, signal, (image) => setShown({ mediaId: media.id, upTo, image })),
  );

  // A picture that was missing may be there once the record has changed or the server answers again.
  useEffect(() => {
    const controller = new AbortController();
    void load(controller.signal);
    return () => controller.abort();
  }, [media.id, media.seq, media.uploadState, upTo, online, locked]);

  if (shown.mediaId !== media.id) return NOTHING_YET;
  return shown.upTo === upTo ? shown.image : { ...shown.image, loading: true };
}

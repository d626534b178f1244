import type { DicomFrame, Media } from '@clinic-photos/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEngine, useStatus } from '@/engine';
import { loadFrame } from './load-frame';

interface Loaded {
  frame?: DicomFrame;
  error?: unknown;
}

/** With neither a frame nor an error, it is loading. The frame is held only while the caller is mounted. */
export function useFrame(media: Media): Loaded & { retry: () => void } {
  const { files } = useEngine();
  const online = useStatus((status) => status.online);
  const stored = media.uploadState === 'stored';
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<Loaded>({});

  const load = useEffectEvent((signal: AbortSignal) => {
    if (loaded.frame) return;
    loadFrame(files, media).then(
      (frame) => signal.aborted || setLoaded({ frame }),
      (error: unknown) => signal.aborted || setLoaded({ error }),
    );
  });

  // A frame that was missing may be there once the file is stored or the server answers again.
  useEffect(() => {
    const controller = new AbortController();
    load(controller.signal);
    return () => controller.abort();
  }, [stored, online, tries]);

  function retry(): void {
    setLoaded({});
    setTries(tries + 1);
  }
  return { ...loaded, retry };
}

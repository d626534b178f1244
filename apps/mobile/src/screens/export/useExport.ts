import type { Box, Purpose } from '@clinic-photos/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useEngine } from '@/engine';
import { createImageSource } from '@/platform/image-source';
import type { ImageSource } from '@/platform/image-source';
import { paint, printExport, proposeMasks, saveExport, withMasks } from './exporting';
import type { ExportChoices, ExportJob, ExportPage } from './exporting';

export interface PageMasks {
  /** In the drawing's pixels. */
  boxes: readonly Box[];
  /** False where the server could not be asked for the eyes. */
  proposed: boolean;
  confirmed: boolean;
}

export interface Export {
  purpose: Purpose;
  setPurpose: (purpose: Purpose) => void;
  choices: ExportChoices;
  choose: (changes: Partial<ExportChoices>) => void;
  pages: readonly ExportPage[];
  index: number;
  setIndex: (index: number) => void;
  /** The shown page as it will be painted, without its masks. */
  preview: { uri: string | null; error: unknown };
  /** The shown page's. Undefined while the eyes are being sought, and for care, which has none. */
  masks: PageMasks | undefined;
  setMasks: (boxes: readonly Box[]) => void;
  /** Goes on to the next page that waits for this. */
  confirmMasks: () => void;
  awaitsMasks: boolean;
  send: (way: 'file' | 'paper') => void;
  sending: 'file' | 'paper' | null;
  error: unknown;
}

function usePreview(job: ExportJob, page: ExportPage | undefined): Export['preview'] {
  const engine = useEngine();
  const [painted, setPainted] = useState<Export['preview'] & { page: ExportPage }>();
  useEffect(() => {
    if (!page?.drawing) return undefined;
    let source: ImageSource | undefined;
    let wanted = true;
    paint(engine, job, page.drawing).then(
      (jpeg) => {
        if (!wanted) return;
        source = createImageSource(jpeg);
        setPainted({ page, uri: source.uri, error: null });
      },
      (error: unknown) => wanted && setPainted({ page, uri: null, error }),
    );
    return () => {
      wanted = false;
      source?.release();
      setPainted(undefined);
    };
  }, [engine, job, page]);
  return painted && painted.page === page ? painted : { uri: null, error: null };
}

export function useExport(job: ExportJob, onDone: () => void): Export {
  const engine = useEngine();
  const [purpose, setPurpose] = useState<Purpose>('care');
  const [chosen, setChosen] = useState({ details: job.starts.details ?? false, marks: job.starts.marks ?? false });
  const [index, setIndex] = useState(0);
  // Without names and notes, no choice moves a photo on its page, so a page's masks outlast the choices.
  const [allMasks, setAllMasks] = useState<Record<number, PageMasks>>({});
  const unnamed = purpose !== 'care';
  const choices = useMemo(
    () => ({ unnamed, details: chosen.details && !unnamed, marks: chosen.marks }),
    [unnamed, chosen],
  );
  const pages = useMemo(() => job.pages(choices), [job, choices]);
  const masks = unnamed ? allMasks[index] : undefined;

  const unmasked = unnamed && !masks ? pages[index]?.drawing : null;
  useEffect(() => {
    if (!unmasked) return;
    const keep = (boxes: Box[], proposed: boolean): void =>
      setAllMasks((all) => ({ [index]: { boxes, proposed, confirmed: false }, ...all }));
    proposeMasks(engine, job, unmasked).then(
      (boxes) => keep(boxes, true),
      () => keep([], false),
    );
  }, [engine, job, unmasked, index]);

  const sending = useMutation({
    mutationFn(way: 'file' | 'paper') {
      const masked = pages.map(({ drawing }, at) => ({
        drawing: drawing && withMasks(drawing, allMasks[at]?.boxes ?? []),
      }));
      return (way === 'file' ? saveExport : printExport)(engine, { job, purpose, pages: unnamed ? masked : pages });
    },
    onSuccess: onDone,
  });

  const waiting = pages.flatMap((_, at) => (unnamed && !allMasks[at]?.confirmed ? at : []));
  return {
    purpose,
    setPurpose,
    choices,
    choose(changes) {
      setChosen({ ...chosen, ...changes });
      // A label that has just appeared may need a mask.
      setAllMasks(
        Object.fromEntries(Object.entries(allMasks).map(([at, each]) => [at, { ...each, confirmed: false }])),
      );
    },
    pages,
    index,
    setIndex,
    preview: usePreview(job, pages[index]),
    masks,
    setMasks: (boxes) => masks && setAllMasks({ ...allMasks, [index]: { ...masks, boxes, confirmed: false } }),
    confirmMasks() {
      if (masks) setAllMasks({ ...allMasks, [index]: { ...masks, confirmed: true } });
      setIndex(waiting.find((at) => at !== index) ?? index);
    },
    awaitsMasks: waiting.length > 0,
    send: sending.mutate,
    sending: sending.isPending ? sending.variables : null,
    error: sending.error,
  };
}

import { useRef } from 'react';
import type { ReactElement } from 'react';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useCan, useEngine } from '@/engine';
import { formatCaptureDate, formatDate } from '@/format/dates';
import { formatSubject, mediaTitle } from '@/format/media';
import { SEX_NAMES } from '@/format/patient';
import { useChart } from '@/hooks/useChart';
import { holdThumbnail } from '@/hooks/useMediaImage';
import { Printout } from '@/platform/printout';
import type { PrintedPage } from '@/platform/printout';

/** The open chart as the browser prints it: whole, where the screen draws only the rows in sight. */
export function PrintedChart({ patientId }: { patientId: string }): ReactElement | null {
  const engine = useEngine();
  const canExport = useCan('exportPictures');
  const { chart } = useChart(patientId);
  const thumbnails = useRef(new Map<string, string>());
  if (!chart?.patient || chart.patient.deleted) return null;
  const { patient, episodes, media } = chart;
  const parts = episodes.map((episode) => ({
    episode,
    files: media.filter(({ episodeId }) => episodeId === episode.id),
  }));

  // One at a time, so that the screen's own pictures never wait behind them.
  async function loadAhead(signal: AbortSignal, onPicture: (uri: string) => void): Promise<void> {
    for (const file of parts.flatMap(({ files }) => files)) {
      const uri = await holdThumbnail(engine, file, signal).catch(() => null);
      if (signal.aborted) return;
      if (!uri) continue;
      thumbnails.current.set(file.id, uri);
      onPicture(uri);
    }
  }

  function compose(): PrintedPage {
    const action = canExport ? 'export' : 'view';
    engine.write
      .logEvent({ action, targetType: 'patient', targetId: patient.id, patientId: patient.id })
      .catch((error: unknown) => toast(`This print could not be logged. ${errorMessage(error)}`, 'error'));
    const { shotLists } = engine.records.directory.getState();
    return {
      title: patient.fullName,
      facts: [`MRN ${patient.mrn}`, `Born ${formatDate(patient.dob)}`, SEX_NAMES[patient.sex], patient.diagnosisTitle]
        .filter(Boolean)
        .join(' · '),
      sections: parts.map(({ episode, files }) => ({
        key: episode.id,
        title: episode.title,
        figures: files.map((file) => ({
          key: file.id,
          uri: thumbnails.current.get(file.id) ?? null,
          orientation: file,
          caption: [mediaTitle(file), formatCaptureDate(file.capturedAt), formatSubject(file, shotLists)]
            .filter(Boolean)
            .join(' · '),
        })),
      })),
    };
  }

  return <Printout version={media} loadAhead={(...load) => void loadAhead(...load)} compose={compose} />;
}

import {
  courseOf,
  describeEpisodeDate,
  describeSite,
  describeSize,
  describeVisit,
  measuredSize,
  measurementsOf,
  drawAnnotatedPhoto,
  drawComparison,
  drawCourseSheet,
  notesOf,
  orderWarning,
  isAsTaken,
  viewName,
} from '@clinic-photos/domain';
import type {
  Annotation,
  Box,
  CaptionedPhoto,
  Comparison,
  ComparisonPicture,
  CourseVisit,
  Episode,
  Media,
  Pair,
  Patient,
  ViewList,
} from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { formatCaptureDate, formatDate } from '@/format/dates';
import { PHASE_NAMES } from '@/format/media';
import { intervalOf, ROLE_NAMES, ROLES, stageOf } from '../compare/captions';
import type { Role } from '../compare/captions';
import type { ComparedAnnotations } from '../compare/useComparedAnnotations';
import type { ExportChoices, ExportJob, ExportPage } from './exporting';

/** More would make the picture taller than a device can paint. */
const MAX_NOTES_LENGTH = 1500;

const identifiersOf = ({ mrn, dob }: Patient): string => `MRN ${mrn} · DOB ${formatDate(dob)}`;

/** A file as a screen shows it. */
export interface ShownFile {
  media: Media;
  marks?: { annotation: Annotation; byline: string; shown: boolean };
  /** The part that a zoom shows. */
  window?: Box;
}

function pageOf(chart: Chart, { media, marks, window }: ShownFile, choices: ExportChoices): ExportPage {
  if (media.kind !== 'photo') return { drawing: null, original: media };
  const drawn = choices.marks ? marks : undefined;
  const picture = { photo: media, window, items: drawn?.annotation.items ?? [] };
  if (choices.unnamed)
    return { drawing: drawAnnotatedPhoto({ ...picture, caption: stageOf(media, chart), notes: [] }) };
  const caption = drawn ? `Annotated copy · Version ${drawn.annotation.version} · ${drawn.byline}` : '';
  const isOriginal = !drawn && !window && isAsTaken(media);
  return { drawing: drawAnnotatedPhoto({ ...picture, caption }), original: isOriginal ? media : undefined };
}

/** A photo goes as its original unless the screen shows it zoomed, turned or with marks. */
export function filesJob(chart: Chart, files: readonly ShownFile[]): ExportJob {
  const marked = files.find(({ marks }) => marks)?.marks;
  const single = files[0]?.media.kind === 'photo' ? 'Export photo' : 'Export file';
  return {
    title: files.length > 1 ? `Export ${files.length} files` : single,
    name: files.length > 1 ? 'files' : 'photo',
    media: files.map(({ media }) => media),
    starts: { marks: marked?.shown },
    pages: (choices) => files.map((file) => pageOf(chart, file, choices)),
  };
}

interface ComparedPair {
  chart: Chart;
  patient: Patient;
  pair: Pair;
  filed: Comparison | null;
  annotations: Pick<ComparedAnnotations, 'all' | 'visible' | 'any' | 'on'>;
}

type View = Pick<ComparisonPicture, 'alignment' | 'mode' | 'wholePhotos' | 'windows' | 'position'>;

/** Marks that the screen hides stay out. With none in sight, the doctor can still turn them all on, and sees them in the preview. */
export function comparisonJob({ chart, patient, pair, filed, annotations }: ComparedPair, view: View): ExportJob {
  function pages({ unnamed, details, marks }: ExportChoices): ExportPage[] {
    const drawn = marks ? annotations[annotations.on ? 'visible' : 'all'] : {};
    const captioned = (role: Role): CaptionedPhoto => {
      const [photo, annotation] = [pair[role], drawn[role]];
      return {
        photo,
        title: unnamed ? ROLE_NAMES[role] : `${ROLE_NAMES[role]} · ${formatCaptureDate(photo.capturedAt)}`,
        subtitle:
          stageOf(photo, chart) + (annotation && !unnamed ? ` · annotations, version ${annotation.version}` : ''),
        items: annotation?.items,
      };
    };
    const pointNotes = ROLES.map((role) => {
      const notes = notesOf(drawn[role]?.items.filter(({ type }) => type === 'point') ?? []).join('  ');
      const cut = notes.length > MAX_NOTES_LENGTH ? '… The record holds the other notes.' : '';
      return notes && `${ROLE_NAMES[role]}: ${notes.slice(0, MAX_NOTES_LENGTH)}${cut}`;
    });
    const remarks = [
      `Taken ${intervalOf(pair).replace('Same', 'on the same')}.`,
      orderWarning(pair),
      // A note is free text, which may name the patient.
      ...(details ? [filed?.note, ...pointNotes] : []),
    ];
    const drawing = drawComparison({
      ...view,
      before: captioned('before'),
      after: captioned('after'),
      patient: details ? { name: patient.fullName, identifiers: identifiersOf(patient) } : null,
      remarks: remarks.flatMap((remark) => remark || []),
    });
    return [{ drawing }];
  }

  return {
    title: 'Export picture',
    name: 'comparison',
    media: [pair.before, pair.after],
    target: filed ? { targetType: 'comparison', targetId: filed.id } : undefined,
    starts: { details: false, marks: annotations.any ? annotations.on : undefined },
    pages,
  };
}

interface CourseSheetFacts {
  chart: Chart;
  patient: Patient;
  episode: Episode;
  clinicName: string;
  doctorName: string;
  shotLists: readonly ViewList[];
}

export function courseSheetJob({
  chart,
  patient,
  episode,
  clinicName,
  doctorName,
  shotLists,
}: CourseSheetFacts): ExportJob {
  const course = courseOf(chart, episode.id);
  const procedure = `${episode.title} · ${describeEpisodeDate(episode)} ${formatDate(episode.procedureDate)}`;
  return {
    title: 'Course sheet',
    name: 'course',
    media: course.rows.flatMap(({ photos }) => photos),
    starts: {},
    forPaper: true,
    pages({ unnamed }) {
      const nameVisit = ({ date, phase, round }: CourseVisit): string => {
        const when = describeVisit(episode, date, phase);
        const parts = [
          !unnamed && formatDate(date),
          when,
          when !== 'Baseline' && PHASE_NAMES[phase],
          round > 1 && `Round ${round}`,
        ];
        return parts.filter(Boolean).join(' · ');
      };
      // An episode's title is free text, which may name the patient.
      const heading = unnamed
        ? []
        : [
            [patient.fullName, identifiersOf(patient), procedure],
            [clinicName, doctorName],
          ];
      return drawCourseSheet({
        course,
        heading,
        nameVisit,
        nameSite: ({ site }) => describeSite(site),
        nameView: ({ view }) => (view ? viewName(view, shotLists) : ''),
        sizeOn: ({ id }) =>
          measurementsOf(chart.records.measurement, id).map(measuredSize).map(describeSize).at(-1) ?? '',
      }).map((drawing) => ({ drawing }));
    },
  };
}

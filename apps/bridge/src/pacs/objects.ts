import { calendarDateOf, describeSite, localInstant, PHASE_NAMES, PHASES } from '@clinic-photos/domain';
import dimse, { type Dataset } from 'dcmjs-dimse';
import type { Filing, Kept } from '../charts';
import { stableId } from '../reports';
import { NOTE_CLASS, PHOTO_CLASS } from './associations';
import type { Pixels } from './pixels';

export type FiledPhoto = Filing & { patient: Kept<'patient'> };

const SEXES = { F: 'F', M: 'M', X: 'O', unknown: '' };
const SIDES = { left: 'L', right: 'R' };
const LONGEST_BYTES = 64;
const MAKER = { SpecificCharacterSet: 'ISO_IR 192', Manufacturer: 'Clinic Photo Records' };

export const uidOf = (...parts: unknown[]): string => `2.25.${BigInt(`0x${stableId(...parts).replaceAll('-', '')}`)}`;

/** A value of one line. Its limit is counted in bytes, and a backslash would start a second value. */
function line(text: string): string {
  const characters = [...text.replace(/[\\\p{Cc}\s]+/gu, ' ').trim()].slice(0, LONGEST_BYTES);
  while (Buffer.byteLength(characters.join('')) > LONGEST_BYTES) characters.pop();
  return characters.join('').trim();
}

const dateOf = (instant: string): string => calendarDateOf(instant).replaceAll('-', '');
const timeOf = (instant: string): string => instant.slice(11, 19).replace(/[Z+-].*|:/g, '');
const offsetOf = (instant: string): string => /[+-]\d\d:\d\d$/.exec(instant)?.[0].replace(':', '') ?? '+0000';

/** Where a photo lies in the PACS. It is kept, since a rejection note goes to the same study. */
export interface Place {
  study: { PatientID: string; StudyInstanceUID: string } & Record<string, string>;
  seriesUid: string;
  date: string;
}

function studyParts({ media, patient }: FiledPhoto): unknown[] {
  const { id, mrn, fullName, dob, sex } = patient;
  return [id, mrn, fullName, dob, sex, media.episodeId, calendarDateOf(media.capturedAt)];
}

function seriesParts(photo: FiledPhoto): unknown[] {
  const { phase, bodySite, side, view } = photo.media;
  return [...studyParts(photo), phase, bodySite, side, view];
}

/** Differs when the PACS needs the photo anew. It would ignore a correction under the same UID. */
export function labelsOf(photo: FiledPhoto): string {
  const { capturedAt, rotation, flipped } = photo.media;
  return stableId(...seriesParts(photo), capturedAt, rotation ?? 0, flipped ?? false);
}

/** One study for each day of an episode, and in it one series for each phase, site and view. */
export function placeOf(photo: FiledPhoto): Place {
  const { media, patient, episode } = photo;
  const study = {
    // Which part is the family name is not recorded, so none is guessed.
    PatientName: line(patient.fullName.replace(/[=^]/g, ' ')),
    PatientID: patient.mrn,
    PatientBirthDate: dateOf(patient.dob),
    PatientSex: SEXES[patient.sex],
    StudyInstanceUID: uidOf('study', ...studyParts(photo)),
    StudyDate: dateOf(media.capturedAt),
    StudyTime: '',
    StudyID: dateOf(media.capturedAt),
    StudyDescription: line(episode?.title ?? ''),
    AccessionNumber: '',
    ReferringPhysicianName: '',
  };
  return { study, seriesUid: uidOf('series', ...seriesParts(photo)), date: calendarDateOf(media.capturedAt) };
}

function arrayBufferOf({ buffer, byteOffset, length }: Buffer): ArrayBufferLike {
  return length === buffer.byteLength ? buffer : buffer.slice(byteOffset, byteOffset + length);
}

/** A VL Photographic Image. */
export function photoObject(photo: FiledPhoto, uid: string, pixels: Pixels, syntax: string): Dataset {
  const { media, label, view } = photo;
  const { study, seriesUid } = placeOf(photo);
  const [date, time] = [dateOf(media.capturedAt), timeOf(media.capturedAt)];
  const site = describeSite({ name: media.bodySite ?? '', side: media.side });
  const comments = [`Phase: ${PHASE_NAMES[media.phase]}`, site && `Site: ${site}`, view && `View: ${view}`];
  const colours = pixels.isJpeg ? 'YBR_FULL_422' : 'RGB';
  const elements = {
    ...MAKER,
    ...study,
    SOPClassUID: PHOTO_CLASS,
    SOPInstanceUID: uid,
    Modality: 'XC',
    SeriesInstanceUID: seriesUid,
    SeriesNumber: PHASES.indexOf(media.phase) + 1,
    SeriesDescription: line(label),
    // Viewers sort by it.
    InstanceNumber: Number(time.padEnd(6, '0')),
    ContentDate: date,
    ContentTime: time,
    AcquisitionDateTime: date + time,
    TimezoneOffsetFromUTC: offsetOf(media.capturedAt),
    ...(media.side ? { ImageLaterality: SIDES[media.side] } : { Laterality: '' }),
    ImageComments: comments.filter(Boolean).join('; '),
    ImageType: [pixels.isConverted ? 'DERIVED' : 'ORIGINAL', 'PRIMARY'],
    PatientOrientation: '',
    AcquisitionContextSequence: [],
    LossyImageCompression: '01',
    LossyImageCompressionMethod: 'ISO_10918_1',
    Rows: pixels.height,
    Columns: pixels.width,
    SamplesPerPixel: pixels.channels,
    PhotometricInterpretation: pixels.channels === 1 ? 'MONOCHROME2' : colours,
    ...(pixels.channels > 1 && { PlanarConfiguration: 0 }),
    BitsAllocated: 8,
    BitsStored: 8,
    HighBit: 7,
    PixelRepresentation: 0,
    ...(pixels.profile && { ICCProfile: [arrayBufferOf(pixels.profile)] }),
    PixelData: [arrayBufferOf(pixels.content)],
    _vrMap: { PixelData: 'OB' },
  };
  return new dimse.Dataset(elements, syntax);
}

/** An IHE IOCM rejection note: a key object selection that tells the PACS to stop showing one photo. */
export function rejectionNote({ study, seriesUid }: Place, uid: string, syntax: string): Dataset {
  const now = localInstant(Date.now());
  const ReferencedSOPSequence = [{ ReferencedSOPClassUID: PHOTO_CLASS, ReferencedSOPInstanceUID: uid }];
  const elements = {
    ...MAKER,
    ...study,
    SOPClassUID: NOTE_CLASS,
    SOPInstanceUID: uidOf('note', uid),
    Modality: 'KO',
    SeriesInstanceUID: uidOf('notes', uid),
    SeriesNumber: 99,
    SeriesDescription: 'Rejection note',
    ReferencedPerformedProcedureStepSequence: [],
    InstanceNumber: 1,
    ContentDate: dateOf(now),
    ContentTime: timeOf(now),
    CurrentRequestedProcedureEvidenceSequence: [
      {
        StudyInstanceUID: study.StudyInstanceUID,
        ReferencedSeriesSequence: [{ SeriesInstanceUID: seriesUid, ReferencedSOPSequence }],
      },
    ],
    ValueType: 'CONTAINER',
    ConceptNameCodeSequence: [
      { CodeValue: '113037', CodingSchemeDesignator: 'DCM', CodeMeaning: 'Rejected for Patient Safety Reasons' },
    ],
    ContinuityOfContent: 'SEPARATE',
    ContentTemplateSequence: [{ MappingResource: 'DCMR', TemplateIdentifier: '2010' }],
    ContentSequence: [{ RelationshipType: 'CONTAINS', ValueType: 'IMAGE', ReferencedSOPSequence }],
  };
  return new dimse.Dataset(elements, syntax);
}

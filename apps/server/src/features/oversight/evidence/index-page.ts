import {
  type Annotation,
  type Comparison,
  describeEpisodeDate,
  firstCapturedAt,
  type Media,
  MINUTE_MS,
  notesOf,
  recordName,
  viewName,
} from '@clinic-photos/domain';
import type { PlacedEvent } from '../audit/store';
import type { Packing } from './contents';
import { historyParts } from './history';
import { type Content, facts, html, type Markup, PAGE_STYLE } from './html';
import type { Absence } from './originals';
import type { PatientRecord } from './record';
import { byline, deviceNameOf, numberFiles, PHASE_WORDS, serial, timeOf } from './wording';

const ABSENCES: Record<Absence | 'lost', string> = {
  lost: 'Its original was lost when the server was restored from a backup. A reduced copy is here if a device had one.',
  awaited: 'It has not yet arrived from the device that made it.',
  damaged: 'The server’s copy is damaged. Ask the operator to restore it from a backup.',
  deleted: 'It was deleted. An admin’s export holds it.',
  located: 'It holds a location that could not be removed.',
};
const STRIPPED =
  'The stored original holds a location. This copy has the same pixels and no metadata, so its hash is another.';

interface Page extends PatientRecord, Packing {
  numbers: Map<string, string>;
}

const notice = (content: Content): Markup => html`<div class="notice">${content}</div>`;
const list = (items: Content[]): Content =>
  items.length > 0 &&
  html`<ul>
    ${items.map((item) => html`<li><bdi>${item}</bdi></li>`)}
  </ul>`;
const pathLink = (path: string | undefined): Content => path && html`<a href="${path}">${path}</a>`;

function picture(path: string | undefined, description: string): Content {
  return path && html`<a href="${path}"><img src="${path}" alt="${description}" loading="lazy" /></a>`;
}

function fileLink({ numbers }: Page, mediaId: string): Content {
  const number = numbers.get(mediaId);
  return number ? html`<a href="#file-${number}">File ${number}</a>` : 'A file that was moved to another patient';
}

function annotationPart(page: Page, { id, mediaId, version, items, createdBy, createdAt }: Annotation): Markup {
  const title = `File ${page.numbers.get(mediaId)}, annotation version ${version}`;
  const path = page.paths.get(id);
  return html`<article class="version">
    <div>${picture(path, title)}</div>
    <div>
      <h4>${title}</h4>
      ${facts({ Drawn: byline(page, createdBy, createdAt), Marks: items.length, Copy: pathLink(path) })}${list(notesOf(items))}
    </div>
  </article>`;
}

function filePart(page: Page, media: Media): Markup {
  const [number, path, absence] = [page.numbers.get(media.id), page.paths.get(media.id), page.absences.get(media.id)];
  const title = `File ${number} · ${PHASE_WORDS[media.phase]}`;
  const firstDate = firstCapturedAt(media);
  const details = facts({
    View: media.view && viewName(media.view, page.shotLists),
    'Body site': [media.bodySite, media.side].filter(Boolean).join(', '),
    'File name': media.fileName,
    Captured: byline(page, media.capturedBy, media.capturedAt),
    Device: deviceNameOf(page, media.deviceId),
    'First dated': firstDate && timeOf(page, firstDate),
    Shown: [media.flipped && 'mirrored', media.rotation && `turned ${media.rotation}°`].filter(Boolean).join(', '),
    Received: media.receivedAt && timeOf(page, media.receivedAt),
    Clock: media.clockSkewed && 'The device’s clock was wrong, so the time of capture is in doubt.',
    Recovered: media.recovered && 'A device sent it again after the server was restored.',
    'Retake of': media.retakeOf && fileLink(page, media.retakeOf),
    Refiled: media.patientChanges.map(({ by, at }) => `Moved between patients by ${byline(page, by, at)}`).join('\n'),
    Deleted: media.deleteReason,
    'Not filed':
      page.unfiledIds.has(media.id) &&
      'It was sent for this patient or MRN, and deleted from Needs filing. No doctor confirmed that it is theirs.',
    File: pathLink(path),
    'SHA-256': html`<code>${media.sha256}</code>`,
  });
  const unpictured = notice(media.kind === 'dicom' ? 'DICOM image: open it in a DICOM viewer.' : 'PDF document');
  return html`<article id="file-${number}">
      <div>
        ${absence ? notice(`Not included. ${ABSENCES[absence]}`) : media.kind === 'photo' ? picture(path, title) : unpictured}
      </div>
      <div>
        <h3>${title}</h3>
        ${page.stripped.has(media.id) && notice(STRIPPED)}${details}
      </div>
    </article>
    ${page.annotations.filter(({ mediaId }) => mediaId === media.id).map((each) => annotationPart(page, each))}`;
}

function episodeParts(page: Page): Content {
  const known = new Set(page.episodes.map(({ id }) => id));
  const others = page.media.filter(({ episodeId }) => !known.has(episodeId));
  const episodes = page.episodes.map((episode) => {
    const { id, title, procedureDate, deleted } = episode;
    const files = page.media.filter(({ episodeId }) => episodeId === id).map((media) => filePart(page, media));
    return html`<h2><bdi>${title}</bdi></h2>
      <p>${describeEpisodeDate(episode)} ${procedureDate}${deleted && '. It was removed, or merged into another.'}</p>
      ${files}`;
  });
  return [
    episodes,
    others.length > 0 &&
      html`<h2>Other files</h2>
        ${others.map((media) => filePart(page, media))}`,
  ];
}

function comparisonPart(page: Page, comparison: Comparison, index: number): Markup {
  const [title, path] = [`Comparison ${serial(index)}`, page.paths.get(comparison.id)];
  const why = comparison.withdrawn
    ? `Withdrawn: ${comparison.withdrawReason ?? 'one of its photos was moved to another patient.'}`
    : 'No picture could be made from the files in this export.';
  const details = facts({
    Before: fileLink(page, comparison.beforeMediaId),
    After: fileLink(page, comparison.afterMediaId),
    Filed: byline(page, comparison.createdBy, comparison.createdAt),
    Note: comparison.note,
    Picture: pathLink(path),
  });
  return html`<article>
    <div>${picture(path, title) || notice(why)}</div>
    <div>
      <h3>${title}</h3>
      ${details}
    </div>
  </article>`;
}

function eventRow(page: Page, event: PlacedEvent): Markup {
  const { at, receivedAt, action, targetType, targetId, userName, deviceId, reason } = event;
  const target =
    targetType === 'media' ? fileLink(page, targetId) : (recordName(targetType) ?? targetType.replaceAll('_', ' '));
  const isLate = Date.parse(receivedAt) - Date.parse(at) > MINUTE_MS;
  const cells = [
    `${timeOf(page, at)}${isLate ? `\nreceived ${timeOf(page, receivedAt)}` : ''}`,
    action,
    target,
    userName,
    deviceNameOf(page, deviceId),
    reason,
  ];
  return html`<tr>
    ${cells.map((cell) => html`<td><bdi>${cell}</bdi></td>`)}
  </tr>`;
}

function trailPart(page: Page): Markup {
  const rows = page.events.filter(({ action }) => action !== 'download').map((event) => eventRow(page, event));
  return html`<h2>Audit trail</h2>
    <p>
      In the order that the server learnt of them. ${pathLink('audit-trail.csv')} also lists each transfer to a device,
      which is no sign that anyone looked.
    </p>
    <div class="scrolls">
      <table>
        <tr>
          ${['Time', 'Action', 'Of', 'By', 'Device', 'Reason'].map((name) => html`<th scope="col">${name}</th>`)}
        </tr>
        ${rows}
      </table>
    </div>`;
}

function heading(page: Page): Markup {
  const { patient, order, absences, movedAway, unfiledCount } = page;
  const missing = [...absences].map(([id, absence]) => html`${fileLink(page, id)}: ${ABSENCES[absence]}`);
  if (movedAway.length > 0) missing.push(html`Files that were moved to another patient’s record: ${movedAway.length}.`);
  if (unfiledCount > 0) missing.push(html`Files that wait in Needs filing, perhaps for this patient: ${unfiledCount}.`);
  const details = facts({
    MRN: patient.mrn,
    'Date of birth': patient.dob,
    Sex: patient.sex,
    Diagnosis: [patient.diagnosisCode, patient.diagnosisTitle].filter(Boolean).join(' '),
    'ICD-11 URI': patient.diagnosisUri,
    Deleted: patient.deleted && patient.deleteReason,
    Clinic: page.clinicName,
    Exported: byline(page, order.by, order.at),
    'Time zone': order.clock.resolvedOptions().timeZone,
    Files: `${page.media.length - absences.size} of ${page.media.length + unfiledCount}`,
    Annotations: order.annotations ? 'Every version, drawn on copies' : 'Left out of this export',
  });
  return html`<header>
    <h1><bdi>${patient.fullName}</bdi></h1>
    ${details}${missing.length > 0 && notice([html`<strong>Not in this export</strong>`, list(missing)])}
  </header>`;
}

const HOW_TO_CHECK = html`<h2>Checking this export</h2>
  <p>
    Get the server’s public key from the clinic, or from <code>/signing-key</code> on its server, and save it as
    <code>key.pem</code>. Then check the ZIP:
  </p>
  <p><code>clinic-photos verify FILE.zip --public-key key.pem</code></p>
  <p>Or, in this folder, check the list’s signature and then each file:</p>
  <p><code>openssl pkeyutl -verify -pubin -inkey key.pem -rawin -in SHA256SUMS -sigfile SHA256SUMS.sig</code></p>
  <p><code>sha256sum -c SHA256SUMS</code></p>`;

/** A page that needs no network and runs no script. */
export function indexPage(record: PatientRecord, packing: Packing): string {
  const page = { ...record, ...packing, numbers: numberFiles(record.media) };
  const comparisons = page.comparisons.map((comparison, index) => comparisonPart(page, comparison, index));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src 'self' file:; style-src 'unsafe-inline'"
        />
        <title>Evidence export ${page.order.id.slice(0, 8)}</title>
        ${PAGE_STYLE}
      </head>
      <body>
        ${heading(page)}
        <main>
          ${episodeParts(page)}${
            comparisons.length > 0 &&
            html`<h2>Comparisons</h2>
              ${comparisons}`
          }${historyParts(page)}${trailPart(page)}${HOW_TO_CHECK}
        </main>
      </body>
    </html>`.source;
}

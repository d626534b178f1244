import { courseOf, findShotList, localInstant } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import * as steps from '@/screens/capture/plan/plan';
import { beforePhoto, labelsOf } from '@/screens/capture/plan/shot-set';
import { rollOf } from '@/screens/capture/viewfinder/level';

const [FACE, WOUND] = [findShotList('face'), findShotList('wound')];
const episode = (procedureDate, kind?, id = 'E') => ({ id, kind, procedureDate, createdAt: '2020-01-01T00:00:00Z' });

/** A chart and a camera, driven as a doctor would. Each shot takes ten seconds. */
function bedside(episodes = [episode('2027-01-06')], site = []) {
  let time = new Date('2027-01-06T09:00').getTime();
  let chart = { episodes, media: [], records: { site } };
  const sitting = () => ({ chart, presses: [], clinicLists: [], now: localInstant(time) });
  let plan = steps.openPlan(sitting(), {});
  const slot = () => steps.currentSlot(sitting(), plan);
  const camera = {
    open(minutesLater, request = {}) {
      time += minutesLater * 60_000;
      plan = steps.openPlan(sitting(), request);
    },
    act: (name, ...rest) => void (plan = steps[name](sitting(), plan, ...rest)),
    name(bodySite, side?) {
      for (let length = 1; length <= bodySite.length; length++) camera.act('typeSite', bodySite.slice(0, length));
      if (side) camera.act('chooseSide', side);
    },
    shoot(...ids) {
      for (const id of ids) {
        const own = {
          id,
          kind: 'photo',
          capturedAt: localInstant((time += 10_000)),
          retakeOf: slot()?.photo?.id ?? null,
        };
        const photo = { ...labelsOf(sitting(), plan.set, slot()), ...own };
        camera.act('afterShot');
        chart = { ...chart, media: [...chart.media, photo] };
      }
    },
    shows() {
      const { site, phase, list, episodeId } = plan.set;
      const due = steps.dueSites(sitting(), plan).map((each) => `${each.site.name}${each.done ? ' ✓' : ''}`);
      const before = beforePhoto(sitting(), plan.set, slot())?.id;
      return { ...site, episodeId, phase, list: list?.id, key: plan.key, before, due, offers: !!plan.unnamed };
    },
    course: () => courseOf(chart, 'E'),
    rows: () => camera.course().rows.map(({ photos }) => photos.map(({ id }) => id).join(' ')),
  };
  return camera;
}
const DAY = 24 * 60;

test('after Take after on the right knee, the left has its own overlay and row', () => {
  const camera = bedside();
  camera.name('Knee', 'right');
  camera.shoot('right');
  camera.act('chooseSide', 'left');
  camera.shoot('left');
  camera.open(9 * DAY, { afterOf: 'right' });
  expect(camera.shows()).toMatchObject({ phase: 'post', side: 'right', before: 'right' });
  camera.shoot('right2');
  camera.act('chooseSide', 'left');
  expect(camera.shows()).toMatchObject({ phase: 'post', side: 'left', before: 'left' });
  camera.shoot('left2');
  expect(camera.rows()).toEqual(['right right2', 'left left2']);
});

test('no side or site is carried over or dropped unseen', () => {
  const camera = bedside([episode('2027-01-06'), episode('2026-12-01', undefined, 'other')]);
  camera.act('chooseSide', 'left');
  camera.name('Forearm');
  expect(camera.shows()).toMatchObject({ bodySite: 'Forearm', side: 'left' });
  camera.name('Sacrum');
  expect(camera.shows()).toMatchObject({ bodySite: 'Sacrum', side: null });
  camera.act('chooseSide', 'left');
  camera.act('chooseRecentSite', { bodySite: 'Shin', side: null, siteId: null });
  expect(camera.shows()).toMatchObject({ bodySite: 'Shin', side: 'left' });
  camera.shoot('shin');
  camera.act('chooseEpisode', 'other');
  expect(camera.shows()).toMatchObject({ episodeId: 'other', bodySite: '', side: null, phase: 'followup' });
});

test.each(['procedure', 'monitoring'])(
  'in a %s, the other heel’s first set is Pre, and the evening is a second set',
  (kind) => {
    const camera = bedside([episode('2027-01-06', kind)]);
    camera.name('Heel', 'left');
    camera.act('chooseList', WOUND);
    camera.shoot('l1', 'l2');
    camera.open(0);
    expect(camera.shows()).toMatchObject({ phase: 'pre', key: null });
    camera.act('chooseSide', 'right');
    expect(camera.shows()).toMatchObject({ phase: 'pre', list: 'wound', key: 'wound.locating', before: undefined });
    camera.shoot('r1', 'r2');

    const later = kind === 'procedure' ? 'post' : 'followup';
    for (const ids of [
      ['a', 'b'],
      ['c', 'd'],
    ]) {
      camera.open(4 * 60);
      expect(camera.shows()).toMatchObject({ phase: later, side: 'left', before: 'l1', due: ['Heel', 'Heel'] });
      camera.shoot(...ids);
    }
    expect(camera.shows().due).toEqual(['Heel ✓', 'Heel']);
    expect(camera.rows()).toEqual(['l1 a c', 'l2 b d', 'r1', 'r2']);
    expect(camera.course().visits.map(({ phase, round }) => `${phase} ${round}`)).toEqual([
      'pre 1',
      `${later} 1`,
      `${later} 2`,
    ]);
    camera.name('Sacrum');
    expect(camera.shows().phase).toBe('pre');
  },
);

test('a site that is typed after three shots is offered to them, and the set goes on', () => {
  const camera = bedside();
  camera.act('chooseList', FACE);
  camera.shoot('a', 'b', 'c');
  camera.name('Chin');
  expect(camera.shows()).toMatchObject({ offers: true, key: 'face.oblique-left', bodySite: 'Chin' });
  camera.act('settleUnnamed', false);
  expect(camera.shows()).toMatchObject({ offers: false, key: 'face.front', bodySite: 'Chin' });
});

test('after a retake the camera is back where it was, and a set resumes after its last view', () => {
  const camera = bedside();
  camera.act('chooseList', FACE);
  camera.shoot('front');
  camera.act('advance');
  camera.shoot('profile');
  camera.act('chooseSlot', 'face.front');
  camera.shoot('front2');
  expect(camera.shows().key).toBe('face.oblique-left');
  camera.open(20);
  expect(camera.shows()).toMatchObject({ phase: 'pre', side: null, key: 'face.oblique-left' });
  camera.open(3 * 60);
  expect(camera.shows()).toMatchObject({ phase: 'post', key: 'face.front', before: 'front2' });
});

test('a consultation is still Pre three weeks later, also by Take after', () => {
  const camera = bedside([episode('2027-01-06', 'planned')]);
  camera.shoot('free');
  for (const request of [{}, { afterOf: 'free' }]) {
    camera.open(21 * DAY, request);
    expect(camera.shows()).toMatchObject({ episodeId: 'E', phase: 'pre' });
  }
});

test('numbered lesions follow one another, each with its own overlay, and a retake comes back', () => {
  const pin = (number) => ({
    id: `s${number}`,
    name: `Lesion ${number}`,
    side: null,
    overviewId: 'map',
    pin: { x: 0, y: 0, number },
  });
  const camera = bedside([episode('2027-01-06', 'monitoring')], [1, 2, 3].map(pin));
  camera.shoot('map');
  camera.act('chooseSite', { bodySite: 'Lesion 1', side: null, siteId: 's1' });
  camera.shoot('one', 'two', 'three');
  camera.open(90 * DAY);
  expect(camera.shows()).toMatchObject({ bodySite: 'Lesion 1', phase: 'followup', before: 'one' });
  camera.shoot('blurred');
  camera.act('retake', 'blurred');
  camera.shoot('one2');
  expect(camera.shows()).toMatchObject({ before: 'two', due: ['Lesion 1 ✓', 'Lesion 2', 'Lesion 3'] });
  camera.shoot('two2', 'three2');
  expect(camera.rows()).toEqual(['map', 'one one2', 'two two2', 'three three2']);
});

test('the level reads the same upright, sideways and with either platform’s sign, and not when flat', () => {
  const held = (degrees: number) => ({
    x: Math.sin((degrees * Math.PI) / 180),
    y: -Math.cos((degrees * Math.PI) / 180),
    z: 0.1,
  });
  for (const turn of [0, 90, 180, 270]) expect(rollOf(held(turn + 4))).toBeCloseTo(4);
  expect(rollOf({ x: 0.1, y: 0, z: -1 })).toBeNull();
});

import type { Media } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { useQuery } from '@tanstack/react-query';
import { useEngine } from '@/engine';
import { latestPatients, patientsWithUnsentFiles } from '@/screens/workstation/arrivals';
import { siteOf } from '../plan/opening';
import type { Site } from '../plan/shot-set';

const CHARTS_READ = 12;
const SITES_OFFERED = 8;

async function latestClinicPhotos({ records, status }: Engine): Promise<Media[]> {
  const unsent = new Set(patientsWithUnsentFiles(status.getState()));
  const latest = latestPatients(records.directory.getState().patients, unsent, CHARTS_READ);
  const charts = await Promise.all(latest.map(({ id }) => records.readChart(id)));
  return charts.flatMap(({ media }) => [...media].reverse());
}

/** This patient's sites with their sides, then the clinic's latest without, since a side is never another patient's. */
export function useRecentSites(ownMedia: readonly Media[], enabled: boolean): Site[] {
  const engine = useEngine();
  const { data = [] } = useQuery({
    queryKey: ['recent-sites'],
    queryFn: () => latestClinicPhotos(engine),
    enabled,
    gcTime: 0,
  });
  const own = [...ownMedia].reverse().map(siteOf);
  const named = new Set(own.map(({ bodySite }) => bodySite.toLowerCase()));
  const others = data.map(({ bodySite }) => ({ bodySite: bodySite ?? '', side: null }));
  const sites = [...own, ...others.filter(({ bodySite }) => !named.has(bodySite.toLowerCase()))];
  const distinct = new Map(sites.map((site) => [`${site.side} ${site.bodySite.toLowerCase()}`, site]));
  return [...distinct.values()].filter(({ bodySite }) => bodySite).slice(0, SITES_OFFERED);
}

import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useNewVersion } from '@/engine/app-version';
import { allSaved } from '@/engine/unsaved-work';
import { reloadPage } from '@/platform/page';

/** The app never reloads by itself: someone may be showing a patient their photos. */
export function NewVersionRow(): ReactElement | null {
  if (!useNewVersion()) return null;
  return (
    <ListRow
      title="Start the new version"
      titleColor="accent"
      subtitle="Unsent work is kept. You unlock again."
      leading={<Icon name="refresh" size={20} color="accent" />}
      className="rounded-card bg-accent-tint"
      onPress={() => void allSaved().then(reloadPage)}
    />
  );
}

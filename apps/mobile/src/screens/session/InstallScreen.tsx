import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useInstallation } from '@/platform/offline-app';
import { AppMark } from './AppMark';
import { SessionLayout } from './SessionLayout';

const HOW = {
  share: 'Tap Share, then Add to Home Screen. Open Clinic Photos from there, and sign in.',
  menu: 'Open the browser’s menu, and choose Install or Add to Home screen. Open Clinic Photos from there, and sign in.',
  openIt: 'It is installed. Open Clinic Photos from your Home Screen, and sign in.',
};

/** Comes before sign-in, because on an iPhone the installed app shares nothing with the tab, not even its approval. */
export function InstallScreen({ onSkip }: { onSkip: () => void }): ReactElement {
  const installation = useInstallation();
  return (
    <SessionLayout
      emblem={<AppMark />}
      title="Install the app first"
      message="On the Home Screen it keeps unsent photos safe. A browser may erase what a tab has stored."
    >
      {installation.step === 'offered' ? (
        <Button label="Install" icon="download-outline" onPress={installation.install} />
      ) : (
        installation.step !== 'none' && <Notice message={HOW[installation.step]} />
      )}
      <Button label="Continue in the browser" variant="plain" className="mt-3" onPress={onSkip} />
    </SessionLayout>
  );
}

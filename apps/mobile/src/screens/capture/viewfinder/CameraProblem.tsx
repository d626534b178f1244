import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { CameraAccess } from '@/platform/camera';
import { host } from '@/platform/host';

interface CameraProblemProps {
  access: CameraAccess;
  /** What the camera itself reported. */
  problem: string | null;
  onRetry: () => void;
}

export function CameraProblem({ access, problem, onRetry }: CameraProblemProps): ReactElement {
  if (access.state === 'denied') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Camera access is off"
        message={
          host.canOpenSettings
            ? 'Allow the camera for this app in Settings.'
            : 'Allow the camera in the browser’s address bar, then try again.'
        }
      >
        <Button
          label={host.canOpenSettings ? 'Open Settings' : 'Try again'}
          variant="tinted"
          onPress={access.openSettings}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="videocam-off-outline"
      title="No camera available"
      message={problem ?? 'Connect a camera, or take the photos on a phone and they will appear here.'}
    >
      <Button label="Try again" variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}

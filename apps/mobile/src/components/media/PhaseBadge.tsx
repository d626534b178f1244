import type { Phase } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { PHASE_NAMES } from '@/format/media';

const TONES = { pre: 'neutral', intra: 'purple', post: 'accent', followup: 'capture' } as const;

export function PhaseBadge({ phase }: { phase: Phase }): ReactElement {
  return <Badge label={PHASE_NAMES[phase]} tone={TONES[phase]} />;
}

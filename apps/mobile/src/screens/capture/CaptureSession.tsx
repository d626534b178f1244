import { PHASES } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PendingBadge } from '@/components/media/PendingBadge';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { PHASE_NAMES } from '@/format/media';
import { formatCount } from '@/format/numbers';
import type { CameraHandle } from '@/platform/camera';
import { BodySiteField } from './BodySiteField';
import { CaptureHeader } from './CaptureHeader';
import { EpisodePicker } from './EpisodePicker';
import { ShotStrip } from './ShotStrip';
import { Shutter } from './Shutter';
import { useFiling } from './useFiling';
import { useShots } from './useShots';
import { Viewfinder } from './Viewfinder';

const PHASE_OPTIONS = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));
const CONTROLS = 'w-full max-w-readable self-center px-4';

interface CaptureSessionProps {
  chart: Chart;
  patient: Patient;
  episodeId: string | undefined;
  onDone: () => void;
}

export function CaptureSession({ chart, patient, episodeId, onDone }: CaptureSessionProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [cameraLive, setCameraLive] = useState(false);
  const filing = useFiling(chart, episodeId);
  const { shots, hasRoom, take } = useShots(camera);
  const takenCount = shots.filter((shot) => shot.state === 'taken').length;

  return (
    <View className="flex-1 gap-3 pt-2" style={{ paddingBottom: bottom + 12, paddingLeft: left, paddingRight: right }}>
      {/* The text field is up here, where a keyboard cannot cover it. */}
      <View className={`${CONTROLS} gap-2`}>
        <CaptureHeader patient={patient} onDone={onDone} />
        <View className="flex-row gap-2">
          <EpisodePicker episodes={chart.episodes} episode={filing.episode} onChoose={filing.chooseEpisode} />
          <BodySiteField value={filing.bodySite} onChange={filing.setBodySite} />
        </View>
      </View>
      <Viewfinder camera={camera} shotCount={shots.length} onLive={setCameraLive} />
      <View className={`${CONTROLS} gap-3`}>
        <ShotStrip shots={shots} media={chart.media} />
        <SegmentedControl label="Phase" options={PHASE_OPTIONS} value={filing.phase} onChange={filing.setPhase} />
        <View className="flex-row items-center gap-2">
          <Text variant="footnote" color="secondary" aria-live="polite" className="flex-1">
            {takenCount > 0 ? `${formatCount(takenCount, 'photo')} saved` : ''}
          </Text>
          <Shutter disabled={!cameraLive || !hasRoom} onPress={() => take(filing.bind())} />
          <View className="flex-1 items-end">
            <PendingBadge />
          </View>
        </View>
      </View>
    </View>
  );
}

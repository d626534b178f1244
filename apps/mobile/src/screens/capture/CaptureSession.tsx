import { PHASES } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
// One tree in both layouts, so that turning the phone does not restart the camera.
const UPRIGHT = { controls: 'w-full max-w-readable self-center px-4', preview: 'flex-1' };
const SIDEWAYS = { controls: 'w-[360px] self-end px-4', preview: 'absolute inset-y-0 left-0 right-[360px]' };
const SIDEWAYS_BELOW_HEIGHT = 520;

interface CaptureSessionProps {
  chart: Chart;
  patient: Patient;
  episodeId: string | undefined;
  onDone: () => void;
}

export function CaptureSession({ chart, patient, episodeId, onDone }: CaptureSessionProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const layout = width > height && height < SIDEWAYS_BELOW_HEIGHT ? SIDEWAYS : UPRIGHT;
  const camera = useRef<CameraHandle>(null);
  const [cameraLive, setCameraLive] = useState(false);
  const filing = useFiling(chart, episodeId);
  const { shots, hasRoom, take } = useShots(camera);
  const takenCount = shots.filter((shot) => shot.state === 'taken').length;

  return (
    <View
      className="flex-1 justify-between gap-3 pt-2"
      style={{ marginBottom: bottom + 12, marginLeft: left, marginRight: right }}
    >
      {/* The text field is up here, where a keyboard cannot cover it. */}
      <View className={`${layout.controls} gap-2`}>
        <CaptureHeader patient={patient} onDone={onDone} />
        <View className="flex-row gap-2">
          <EpisodePicker episodes={chart.episodes} episode={filing.episode} onChoose={filing.chooseEpisode} />
          <BodySiteField value={filing.bodySite} onChange={filing.setBodySite} />
        </View>
      </View>
      <View className={layout.preview}>
        <Viewfinder camera={camera} shotCount={shots.length} onLive={setCameraLive} />
      </View>
      <View className={`${layout.controls} gap-3`}>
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

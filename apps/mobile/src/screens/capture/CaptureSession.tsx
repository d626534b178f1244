import { PHASES } from '@clinic-photos/domain';
import type { Phase } from '@clinic-photos/domain';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { PendingBadge } from '@/components/media/PendingBadge';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PHASE_NAMES } from '@/format/media';
import type { CameraHandle } from '@/platform/camera';
import { useStorage } from '@/screens/uploads/storage-summary';
import { cx } from '@/theme';
import { BodySiteField } from './controls/BodySiteField';
import { CaptureHeader } from './controls/CaptureHeader';
import { EpisodePicker } from './controls/EpisodePicker';
import { PreviewTools } from './controls/PreviewTools';
import { Prompt } from './controls/Prompt';
import { ShotStrip } from './controls/ShotStrip';
import { Shutter } from './controls/Shutter';
import { ShutterRow } from './controls/ShutterRow';
import { useCaptureLayout } from './layout';
import { ListPicker } from './lists/ListPicker';
import type { CaptureRequest } from './plan/opening';
import { labelsOf } from './plan/shot-filing';
import type { Slot } from './plan/shot-set';
import { Review } from './review/Review';
import { useShots } from './useShots';
import type { Subject } from './useShots';
import { useShotSet } from './useShotSet';
import { useLens } from './viewfinder/useLens';
import { Viewfinder } from './viewfinder/Viewfinder';

const PHASE_OPTIONS = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));

interface CaptureSessionProps {
  subject: Subject;
  request: CaptureRequest;
  /** Called with each shot, for the route to keep: a lock leaves nothing else of the screen. */
  onShot?: (visit: { episodeId: string | undefined; phase: Phase }) => void;
  onDone: () => void;
}

export function CaptureSession({ subject, request, onShot, onDone }: CaptureSessionProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const layout = useCaptureLayout();
  const camera = useRef<CameraHandle>(null);
  const [cameraLive, setCameraLive] = useState(false);
  const [reviewKey, setReviewKey] = useState<string | null>(null);
  const shots = useShots(camera, subject);
  const set = useShotSet(subject, request, shots.presses);
  const { choices, slots, current, before } = set;
  const shooting = reviewKey === null;
  // Annotating can take minutes. A shot that is still saving may need the camera for its frame.
  const paused = !useIsFocused() && !shooting && shots.presses.every(({ state }) => state !== 'saving');
  const whileExposing = shots.exposing ? 'none' : 'auto';
  const lowOnSpace = useStorage(({ low }) => low);
  const latest = subject.media.flatMap(({ id }) => slots.find(({ photo }) => photo?.id === id) ?? []).at(-1);
  const lens = useLens(before, latest?.photo ?? null);

  function shoot(): void {
    Keyboard.dismiss();
    const labels = { ...labelsOf(choices, current, before), zoom: lens.can.zoom ? lens.zoom : null };
    shots.take({ choices, slot: current, labels }, () => {
      set.advance();
      onShot?.({ episodeId: choices.episodeId ?? undefined, phase: choices.phase });
    });
  }

  function returnToCamera(slot?: Slot): void {
    if (slot) set.chooseSlot(slot.key);
    setReviewKey(null);
  }

  const prompt = (className?: string): ReactElement => (
    <Prompt set={set} className={className} onReview={() => setReviewKey(slots[0]?.key ?? null)} />
  );

  return (
    <View
      className="flex-1 justify-between gap-1.5 pt-2"
      style={{ marginBottom: Math.max(bottom, 10), marginLeft: left, marginRight: right }}
    >
      {/* The text field is up here, where a keyboard cannot cover it. */}
      {shooting && (
        <View className={cx(layout.controls, 'gap-1.5')}>
          <CaptureHeader patient={subject.patient} onDone={onDone} />
          <View pointerEvents={whileExposing} className="flex-row gap-2">
            <EpisodePicker episodes={subject.episodes} episode={set.episode} onChoose={set.chooseEpisode} />
            <BodySiteField site={choices} media={subject.media} onChange={set.chooseSite} />
          </View>
        </View>
      )}
      <View pointerEvents={whileExposing} className={layout.preview} aria-hidden={!shooting}>
        <Viewfinder
          camera={camera}
          lens={lens}
          viewId={current?.view?.id}
          before={before}
          shotCount={shots.count}
          paused={paused}
          onLive={setCameraLive}
        >
          {shooting && <PreviewTools lens={lens} before={before} />}
        </Viewfinder>
        {shooting && (
          <View pointerEvents="box-none" className="absolute inset-x-0 top-0 items-end">
            {layout.promptFloats && prompt('w-full bg-black/75 px-4')}
            <View className={cx('mr-3 flex-row items-center gap-2', !layout.promptFloats && 'mt-1')}>
              {shots.exposing && <Badge label="Hold still" tone="warning" icon="hand-left-outline" />}
              {lowOnSpace && <Badge label="Low on space" tone="warning" icon="alert-circle-outline" />}
              <PendingBadge />
            </View>
          </View>
        )}
      </View>
      {shooting ? (
        <View
          pointerEvents={whileExposing}
          className={cx(layout.controls, 'gap-1.5', layout.tallStrip && 'flex-1 gap-3')}
        >
          {!layout.promptFloats && prompt()}
          <View className={cx('gap-2', layout.tallStrip ? 'flex-1' : 'flex-row')}>
            <View className="flex-row">
              <ListPicker list={choices.list} onChoose={set.chooseList} />
            </View>
            <ShotStrip
              slots={slots}
              current={current}
              tall={layout.tallStrip}
              onChoose={({ key, view }) => (view ? set.chooseSlot(key) : setReviewKey(key))}
            />
          </View>
          <SegmentedControl label="Phase" options={PHASE_OPTIONS} value={choices.phase} onChange={set.choosePhase} />
          <ShutterRow
            lens={lens}
            latest={latest?.photo ?? undefined}
            onReview={() => setReviewKey(latest?.key ?? null)}
          >
            <Shutter disabled={!cameraLive} busy={shots.busy || shots.exposing} onPress={shoot} />
          </ShutterRow>
        </View>
      ) : (
        <Review
          patient={subject.patient}
          annotations={subject.annotations}
          slots={slots}
          firstKey={reviewKey}
          layout={layout}
          onCamera={returnToCamera}
          onDone={onDone}
        />
      )}
    </View>
  );
}

import { describeSite, PHASES } from '@clinic-photos/domain';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { PendingBadge } from '@/components/media/PendingBadge';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocked } from '@/engine/lock';
import { PHASE_NAMES } from '@/format/media';
import type { CameraHandle } from '@/platform/camera';
import { useStorage } from '@/screens/uploads/storage-summary';
import { cx } from '@/theme';
import { BodySiteField } from './controls/BodySiteField';
import { CaptureHeader } from './controls/CaptureHeader';
import { DueSites } from './controls/DueSites';
import { EpisodePicker } from './controls/EpisodePicker';
import { FlawNotice, UnnamedNotice } from './controls/notices';
import { PreviewTools } from './controls/PreviewTools';
import { Prompt } from './controls/Prompt';
import { ShotStrip } from './controls/ShotStrip';
import { CameraSwitches, ShutterRow } from './controls/ShutterRow';
import { useCaptureLayout } from './layout';
import { ListPicker } from './lists/ListPicker';
import { LesionMap, MapInset } from './map/LesionMap';
import { useLesionMap } from './map/useLesionMap';
import type { CaptureRequest } from './plan/opening';
import { afterShot, chooseEpisode, chooseList, choosePhase, chooseSlot, retake } from './plan/plan';
import { labelsOf, shotsOfSet } from './plan/shot-set';
import type { Slot } from './plan/shot-set';
import { Review } from './review/Review';
import { usePlan } from './usePlan';
import { useShots } from './useShots';
import type { Subject } from './useShots';
import { useLens } from './viewfinder/useLens';
import { Viewfinder } from './viewfinder/Viewfinder';

const PHASE_OPTIONS = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));

interface CaptureSessionProps {
  subject: Subject;
  request: CaptureRequest;
  onDone: () => void;
}

export function CaptureSession({ subject, request, onDone }: CaptureSessionProps): ReactElement {
  const { chart } = subject;
  const { bottom, left, right } = useSafeAreaInsets();
  const layout = useCaptureLayout();
  const camera = useRef<CameraHandle>(null);
  const [cameraLive, setCameraLive] = useState(false);
  const [reviewKey, setReviewKey] = useState<string | null>(null);
  const shots = useShots(camera, subject);
  const planner = usePlan(subject, request, shots.presses);
  const { plan, sitting, slots, current, before, act } = planner;
  const map = useLesionMap(planner, request.overview);
  const shooting = reviewKey === null;
  // Annotating can take minutes, and the wristband reader needs the camera for itself.
  // After a lock, the shutter must wait until the camera has started again.
  const [focused, locked] = [useIsFocused(), useLocked()];
  const paused = (!focused || locked) && !shots.exposing;
  const whileExposing = shots.exposing ? 'none' : 'auto';
  const lowOnSpace = useStorage(({ low }) => low);
  const latestPhoto = shotsOfSet(sitting, plan.set).at(-1)?.photo ?? null;
  const latest = latestPhoto && slots.find(({ photo }) => photo === latestPhoto);
  const lens = useLens(before, latestPhoto);

  function shoot(): void {
    Keyboard.dismiss();
    const labels = { ...labelsOf(sitting, plan.set, current), zoom: lens.can.zoom ? lens.zoom : null };
    shots.take({ slot: current, labels }, () => {
      map.noteShot();
      act(afterShot);
    });
  }

  function returnToCamera(slot?: Slot): void {
    if (slot) act(chooseSlot, slot.key);
    setReviewKey(null);
  }

  function takeAgain(photoId: string): void {
    shots.dismissFlaw();
    map.close();
    act(retake, photoId);
  }

  const siteName = describeSite({ name: plan.set.site.bodySite, side: plan.set.site.side });
  return (
    <View
      className="flex-1 justify-between gap-1.5 pt-2"
      style={{ marginBottom: Math.max(bottom, 10), marginLeft: left, marginRight: right }}
    >
      {/* The text field is up here, where a keyboard cannot cover it. */}
      {shooting && (
        <View className={cx(layout.controls, 'gap-1.5')}>
          <CaptureHeader chart={chart} trailing={<PendingBadge />} />
          <View pointerEvents={whileExposing} className="flex-row gap-2">
            <EpisodePicker
              episodes={chart.episodes}
              episode={planner.episode}
              phase={plan.set.phase}
              onChoose={(id) => act(chooseEpisode, id)}
            />
            <BodySiteField planner={planner} />
          </View>
        </View>
      )}
      <View pointerEvents={whileExposing} className={layout.preview} aria-hidden={!shooting}>
        <Viewfinder
          camera={camera}
          lens={lens}
          viewId={current?.view && !current.view.isFree ? current.view.id : undefined}
          before={before}
          shotCount={shots.count}
          paused={paused}
          onLive={setCameraLive}
        >
          {shooting && !map.isOpen && (
            <>
              <CameraSwitches lens={lens} />
              <PreviewTools lens={lens} before={before} />
            </>
          )}
        </Viewfinder>
        {shooting && map.isOpen && <LesionMap map={map} planner={planner} />}
        {shooting && (
          <View pointerEvents="box-none" className="absolute left-3 top-2 items-start gap-2">
            {!map.isOpen && <MapInset map={map} planner={planner} />}
            {shots.exposing && <Badge label="Hold still" tone="warning" icon="hand-left-outline" />}
            {lowOnSpace && <Badge label="Low on space" tone="warning" icon="alert-circle-outline" />}
          </View>
        )}
        {shooting && (
          <View pointerEvents="box-none" className="absolute inset-x-3 bottom-2 items-center gap-2">
            <UnnamedNotice planner={planner} siteName={siteName} />
            <FlawNotice flaw={shots.flaw} planner={planner} onRetake={takeAgain} onKeep={shots.dismissFlaw} />
          </View>
        )}
      </View>
      {shooting ? (
        <View
          pointerEvents={whileExposing}
          className={cx(layout.controls, 'gap-1.5', layout.tallStrip && 'flex-1 gap-3')}
        >
          <Prompt planner={planner} map={map} siteName={siteName} />
          {!layout.cramped && <DueSites planner={planner} onChoose={map.goTo} />}
          <View className={cx('gap-2', layout.tallStrip ? 'flex-1' : 'flex-row')}>
            <View className="flex-row">
              <ListPicker
                list={plan.set.list}
                onChoose={(list) => {
                  map.close();
                  act(chooseList, list);
                }}
                onMap={subject.id ? map.startOverview : undefined}
              />
            </View>
            <ShotStrip
              slots={slots}
              current={current}
              flawedIds={shots.flawedIds}
              tall={layout.tallStrip}
              onChoose={({ key, view }) => {
                map.close();
                if (view) act(chooseSlot, key);
                else setReviewKey(key);
              }}
            />
          </View>
          <SegmentedControl
            label="Phase"
            options={PHASE_OPTIONS}
            value={plan.set.phase}
            onChange={(phase) => act(choosePhase, phase)}
          />
          <ShutterRow
            latest={latestPhoto}
            disabled={!cameraLive || map.isOpen || shots.settling}
            busy={shots.busy || shots.exposing}
            onShoot={shoot}
            onReview={() => setReviewKey(latest?.key ?? null)}
            onDone={onDone}
          />
        </View>
      ) : (
        <Review
          chart={chart}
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

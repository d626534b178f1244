import { catalogueOf, describeSite, viewName } from '@clinic-photos/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { errorMessage } from '@/components/error-message';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatCount } from '@/format/numbers';
import { cx } from '@/theme';
import { settleUnnamed } from '../plan/plan';
import { shotsOfSet } from '../plan/shot-set';
import type { Planner } from '../usePlan';
import { FLAW_WORDS } from '../useShots';
import type { FlawedShot } from '../useShots';

interface QuestionProps {
  text: string;
  warns?: boolean;
  refusal: string;
  onRefuse: () => void;
  children: ReactNode;
}

/** Lies over the foot of the preview, and never holds up the shutter. */
function Question({ text, warns = false, refusal, onRefuse, children }: QuestionProps): ReactElement {
  return (
    <View
      className={cx(
        'w-full max-w-form flex-row items-center gap-1 rounded-dialog py-1.5 pl-4 pr-1',
        warns ? 'bg-warning-tint' : 'bg-raised',
      )}
    >
      <Text
        role={warns ? 'alert' : 'status'}
        variant="subhead"
        weight="semibold"
        color={warns ? 'warning' : 'label'}
        numberOfLines={3}
        className="flex-1"
      >
        {text}
      </Text>
      {children}
      <IconButton icon="close" label={refusal} color="secondary" onPress={onRefuse} />
    </View>
  );
}

interface FlawNoticeProps {
  flaw: FlawedShot | null;
  planner: Planner;
  onRetake: (photoId: string) => void;
  onKeep: () => void;
}

export function FlawNotice({ flaw, planner: { sitting }, onRetake, onKeep }: FlawNoticeProps): ReactElement | null {
  const shot = catalogueOf(sitting.chart).shotOf(flaw?.id);
  if (!flaw || !shot || shot.replaced) return null;
  const { view } = shot.photo;
  const name = shot.site.record?.pin
    ? describeSite(shot.site)
    : view
      ? viewName(view, sitting.clinicLists)
      : 'That photo';
  return (
    <Question warns text={`${name} ${FLAW_WORDS[flaw.kind]}`} refusal="Keep the photo" onRefuse={onKeep}>
      <Button label="Retake" icon="refresh" variant="capture" size="small" onPress={() => onRetake(flaw.id)} />
    </Question>
  );
}

/** Offers a site that was named late to the shots before it. */
export function UnnamedNotice({ planner, siteName }: { planner: Planner; siteName: string }): ReactElement | null {
  const { write } = useEngine();
  const { plan, sitting, act } = planner;
  const { shots, siteOf } = catalogueOf(sitting.chart);
  const site = siteOf(plan.set.site);
  const count = plan.unnamed ? shotsOfSet(sitting, plan.unnamed).filter((shot) => shot.site !== site).length : 0;
  const applying = useMutation({
    mutationFn() {
      const photos = shots
        .filter((shot) => shot.setKey === plan.unnamed?.id && shot.site !== site)
        .map(({ photo }) => photo);
      return write.refile(photos, { ...plan.set.site, siteId: site.record?.id ?? null });
    },
    onSuccess: () => act(settleUnnamed, true),
    onError: (error) => toast(errorMessage(error), 'error'),
  });
  if (count === 0) return null;
  const isSaving = sitting.presses.some(({ setKey, state }) => setKey === plan.unnamed?.id && state === 'saving');
  return (
    <Question
      text={`Apply “${siteName}” to the ${formatCount(count, 'photo')} just taken?`}
      refusal="Leave them as they are"
      onRefuse={() => act(settleUnnamed, false)}
    >
      <Button
        label="Apply"
        variant="capture"
        size="small"
        loading={applying.isPending || isSaving}
        onPress={() => applying.mutate()}
      />
    </Question>
  );
}

import { consentOf, latestFirst, PURPOSE_NAMES, PURPOSES } from '@clinic-photos/domain';
import type { Consent, ConsentState, Patient, Purpose } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChartGate } from '@/components/chart/ChartGate';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ReasonDialog } from '@/components/ReasonDialog';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCan, useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { inlineName } from '@/format/names';
import { useStaffName } from '@/hooks/useDirectory';
import { useViewLog } from '@/hooks/useViewLog';
import type { ScreenProps } from '@/navigation/routes';
import { SignatureView } from './Signature';

const STATES = {
  given: { word: 'Given', icon: 'checkmark-circle', color: 'success' },
  withdrawn: { word: 'Withdrawn', icon: 'close-circle', color: 'danger' },
  none: { word: 'Not recorded', icon: 'ellipse-outline', color: 'outline' },
} as const;

/** Such as "Care, teaching · Publication withdrawn". */
export function describeConsent(chart: Chart): string {
  const states = consentOf(chart);
  const listed = (state: ConsentState): string => PURPOSES.filter((purpose) => states[purpose] === state).join(', ');
  const parts = [listed('given'), listed('withdrawn') && `${listed('withdrawn')} withdrawn`].filter(Boolean);
  return parts.map((part) => part.charAt(0).toUpperCase() + part.slice(1)).join(' · ') || STATES.none.word;
}

/** For the chart: where consent stands, and the way to it. */
export function ConsentRow({ chart }: { chart: Chart }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Card>
      <ListRow
        testID="consent-row"
        title="Consent"
        trailing={
          <Text variant="subhead" color="secondary" numberOfLines={2} className="max-w-[68%] text-right">
            {describeConsent(chart)}
          </Text>
        }
        chevron
        onPress={() => navigate('Consent', { patientId: chart.id })}
      />
    </Card>
  );
}

function Entry({ consent, chart }: { consent: Consent; chart: Chart }): ReactElement {
  const { navigate } = useNavigation();
  const { given, withdrawal, purposes, paperId, createdAt } = consent;
  const paper = chart.media.find(({ id }) => id === paperId);
  return (
    <Card testID="consent-entry" className="gap-2 p-4">
      <Text variant="headline">{`${given ? 'Given' : 'Withdrawn'} for ${purposes.join(', ')}`}</Text>
      <Text variant="footnote" color="secondary">
        {`Recorded by ${inlineName(useStaffName(consent.createdBy))}, ${formatClockTime(createdAt)}`}
      </Text>
      {withdrawal && <Text variant="subhead">{withdrawal.reason}</Text>}
      {purposes.map(
        (purpose) =>
          !!given?.wording[purpose] && (
            <Text key={purpose} variant="subhead">
              {given.wording[purpose]}
            </Text>
          ),
      )}
      {given?.signature && (
        <View className="w-60 max-w-full">
          <SignatureView signature={given.signature} />
        </View>
      )}
      {given && (
        <Text variant="subhead" weight="medium">
          {`Signed by ${inlineName(given.signerName)}, ${given.signerRole === 'patient' ? 'the patient' : 'parent or guardian'}`}
        </Text>
      )}
      {paper && (
        <Button
          label="Open the signed paper"
          variant="tinted"
          size="small"
          onPress={() => navigate('MediaViewer', { patientId: chart.id, mediaId: paper.id })}
        />
      )}
      {!!paperId && !paper && (
        <Text variant="footnote" color="warning">
          The signed paper is not in this chart, so this consent does not count.
        </Text>
      )}
    </Card>
  );
}

function PatientsConsent({ chart, patient }: { chart: Chart; patient: Patient }): ReactElement {
  const { navigate } = useNavigation();
  const { write } = useEngine();
  const canWrite = useCan('writeCharts');
  const [withdrawing, setWithdrawing] = useState<Purpose | null>(null);
  const states = consentOf(chart);
  const consents = chart.records.consent;
  useViewLog({ targetType: 'patient', targetId: patient.id, patientId: patient.id });
  return (
    <View testID="consent" className="gap-3">
      <PatientIdentity patient={patient} />
      <Card>
        {PURPOSES.map((purpose) => {
          const { word, icon, color } = STATES[states[purpose]];
          return (
            <ListRow
              key={purpose}
              title={PURPOSE_NAMES[purpose]}
              subtitle={word}
              leading={<Icon name={icon} color={color} />}
              divider={purpose !== 'publication'}
              trailing={
                canWrite &&
                states[purpose] === 'given' && (
                  <Button
                    label="Withdraw"
                    aria-label={`Withdraw consent for ${purpose}`}
                    variant="plainDestructive"
                    size="small"
                    onPress={() => setWithdrawing(purpose)}
                  />
                )
              }
            />
          );
        })}
      </Card>
      {canWrite && <Button label="Record consent" onPress={() => navigate('SignConsent', { patientId: patient.id })} />}
      {canWrite && (
        <Button
          label="Edit the clinic’s wording"
          variant="plain"
          size="small"
          onPress={() => navigate('ConsentWording')}
        />
      )}
      {latestFirst(consents).map((consent) => (
        <Entry key={consent.id} consent={consent} chart={chart} />
      ))}
      {withdrawing && (
        <ReasonDialog
          title={`Withdraw consent for ${withdrawing}`}
          message="The chart keeps the earlier consent. Pictures that were already exported are not recalled."
          confirmLabel="Withdraw"
          onConfirm={async ({ reason }) => {
            const ends = consents.map(({ id }) => id);
            await write.run('withdrawConsent', { patientId: patient.id, purposes: [withdrawing], reason, ends });
            setWithdrawing(null);
          }}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </View>
  );
}

export function ConsentScreen({ route }: ScreenProps<'Consent'>): ReactElement {
  return (
    <Screen scroll width="form" className="px-4 pb-8 pt-2">
      <ChartGate patientId={route.params.patientId}>
        {(chart, patient) => <PatientsConsent chart={chart} patient={patient} />}
      </ChartGate>
    </Screen>
  );
}

import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';

const ALWAYS_FITS = 10;
const KEPT_ENDING = 5;

/** MRN and date of birth on one line. A long MRN gives way in its middle, since its last digits tell patients apart. */
export function Identifiers({ patient: { mrn, dob } }: { patient: Patient }): ReactElement {
  // A browser can shorten text only at its end, so the ending is a text of its own.
  const cut = mrn.length > ALWAYS_FITS ? mrn.length - KEPT_ENDING : 0;
  const born = ` · DOB ${formatDate(dob)}`;
  return (
    <View className="flex-row">
      {cut > 0 && (
        <Text variant="footnote" color="secondary" numberOfLines={1} className="shrink">
          {`MRN ${mrn.slice(0, cut)}`}
        </Text>
      )}
      <Text variant="footnote" color="secondary" numberOfLines={1} className={cut > 0 ? 'shrink-0' : 'shrink'}>
        {cut > 0 ? mrn.slice(cut) + born : `MRN ${mrn}${born}`}
      </Text>
    </View>
  );
}

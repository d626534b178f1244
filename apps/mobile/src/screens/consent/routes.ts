import type { RouteTable } from '@/navigation/routes';
import { ConsentScreen } from './ConsentScreen';
import { SignConsentScreen } from './SignConsentScreen';
import { WordingScreen } from './WordingScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Consent: { patientId: string };
    SignConsent: { patientId: string };
    ConsentWording: undefined;
  }
}

export const routes: RouteTable<'Consent' | 'SignConsent' | 'ConsentWording'> = {
  Consent: {
    component: ConsentScreen,
    path: 'patients/:patientId/consent',
    permission: 'readCharts',
    options: { title: 'Consent' },
  },
  SignConsent: {
    component: SignConsentScreen,
    path: 'patients/:patientId/consent/new',
    permission: 'writeCharts',
    // It is handed to the patient, so it takes the whole window and hides the list of other patients.
    options: { title: 'Record consent', headerShown: false, presentation: 'fullScreenModal' },
  },
  ConsentWording: {
    component: WordingScreen,
    path: 'consent-wording',
    permission: 'writeCharts',
    options: { title: 'The clinic’s wording', presentation: 'modal' },
  },
};

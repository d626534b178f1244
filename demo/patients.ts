import type { PatientDetails } from '@clinic-photos/domain';
import {
  ACNE_TREATMENT,
  BRACES,
  type Course,
  LEG_ULCER,
  MOLE_EXCISION,
  PLANNED_EXCISION,
  RHINOPLASTY,
} from './courses';

type DemoPatient = Omit<PatientDetails, 'mrn'> & { course?: Course };

/** Nobody here is real. */
export const PATIENTS: DemoPatient[] = [
  {
    fullName: 'Ada Example',
    dob: '1991-04-17',
    sex: 'F',
    diagnosisTitle: 'Dorsal hump of the nose',
    course: RHINOPLASTY,
  },
  { fullName: 'Bruno Sample', dob: '1952-11-02', sex: 'M', diagnosisTitle: 'Venous leg ulcer', course: LEG_ULCER },
  { fullName: 'Chloé Fictive', dob: '2001-07-23', sex: 'F', diagnosisTitle: 'Acne', course: ACNE_TREATMENT },
  { fullName: 'Dev Placeholder', dob: '2008-02-29', sex: 'M', diagnosisTitle: 'Crowding of teeth', course: BRACES },
  { fullName: 'Erik Mustermann', dob: '1974-09-08', sex: 'M', diagnosisTitle: 'Atypical mole', course: MOLE_EXCISION },
  {
    fullName: 'Farah Specimen',
    dob: '1986-12-30',
    sex: 'F',
    diagnosisTitle: 'Atypical mole',
    course: PLANNED_EXCISION,
  },
  { fullName: 'Gale Testcase', dob: '1995-05-14', sex: 'X' },
  { fullName: 'Inés Ejemplo', dob: '1968-03-21', sex: 'F' },
  { fullName: 'Jo Madeup', dob: '1959-08-05', sex: 'unknown' },
  { fullName: 'Maximilian Pretend-Imaginary of Nowhere', dob: '1943-01-19', sex: 'M' },
  { fullName: 'Søren Eksempel', dob: '1982-06-11', sex: 'M' },
  { fullName: '見本 花子', dob: '1979-10-27', sex: 'F' },
];

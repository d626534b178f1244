import type { PatientDetails } from '@clinic-photos/domain';
import {
  ACNE_TREATMENT,
  BRACES,
  type Course,
  HEALING_ULCER,
  LEG_ULCER,
  MOLE_EXCISION,
  PLANNED_EXCISION,
  PLANNED_RHINOPLASTY,
  RHINOPLASTY,
  TRIGGER_POINTS,
} from './courses';

type DemoPatient = Omit<PatientDetails, 'mrn'> & { course?: Course; hasMoleMap?: boolean };

/** Nobody here is real. */
export const PATIENTS: DemoPatient[] = [
  { fullName: 'Ada Example', dob: '1991-04-17', sex: 'F', diagnosisCode: 'FC00.0', course: RHINOPLASTY },
  { fullName: 'Bruno Sample', dob: '1952-11-02', sex: 'M', diagnosisCode: 'BD74.3', course: LEG_ULCER },
  { fullName: 'Chloé Fictive', dob: '2001-07-23', sex: 'F', diagnosisCode: 'ED80.2', course: ACNE_TREATMENT },
  { fullName: 'Dev Placeholder', dob: '2008-02-29', sex: 'M', diagnosisCode: 'DA0E.3', course: BRACES },
  { fullName: 'Erik Mustermann', dob: '1974-09-08', sex: 'M', diagnosisCode: '2F20.1', course: MOLE_EXCISION },
  { fullName: 'Farah Specimen', dob: '1986-12-30', sex: 'F', diagnosisCode: '2F20.1', course: PLANNED_EXCISION },
  { fullName: 'Gale Testcase', dob: '1995-05-14', sex: 'X', diagnosisCode: 'FB56.2', course: TRIGGER_POINTS },
  { fullName: 'Inés Ejemplo', dob: '1968-03-21', sex: 'F', course: PLANNED_RHINOPLASTY },
  { fullName: 'Jo Madeup', dob: '1959-08-05', sex: 'unknown', hasMoleMap: true },
  { fullName: 'Maximilian Pretend-Imaginary of Nowhere', dob: '1943-01-19', sex: 'M', course: HEALING_ULCER },
  { fullName: 'Søren Eksempel', dob: '1982-06-11', sex: 'M' },
  { fullName: '見本 花子', dob: '1979-10-27', sex: 'F' },
];

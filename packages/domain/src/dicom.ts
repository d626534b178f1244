export * from './dicom-header';
export * from './dicom-pixels';

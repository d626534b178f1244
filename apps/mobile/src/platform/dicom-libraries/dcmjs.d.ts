declare module 'dcmjs' {
  const dcmjs: import('@clinic-photos/domain').DicomLibraries['dcmjs'];
  export default dcmjs;
}

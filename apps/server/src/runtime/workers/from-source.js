// Node 20 cannot run TypeScript, so where the server runs unbuilt its workers load through tsx.
import { workerData } from 'piscina';
import { tsImport } from 'tsx/esm/api';

export default (await tsImport(workerData, import.meta.url)).default;

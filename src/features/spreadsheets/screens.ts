// One lazy bundle for both, since what two lazy bundles share is loaded at start.
export { ExportScreen } from './export-screen';
export { ImportScreen } from './import-screen';

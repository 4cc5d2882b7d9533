import { configure } from '@zip.js/zip.js/lib/zip-core-native.js';

// This build inflates in plain JavaScript, since a phone has neither workers nor WebAssembly.
export { Reader, Uint8ArrayWriter, ZipReader, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

configure({ useWebWorkers: false, chunkSize: 1024 * 1024, maxWorkers: 16 });

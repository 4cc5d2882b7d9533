import { handOver } from './index.web';
import type * as Elsewhere from './save-elsewhere';

// A browser keeps blobs in memory or in files of its own, outside the app's quota.
export const saveElsewhere: typeof Elsewhere.saveElsewhere = async (name, type, fill) => {
  const parts: Blob[] = [];
  await fill(async (pieces) => void parts.push(new Blob(pieces)));
  await handOver({ name, source: new Blob(parts) }, type);
  return true;
};

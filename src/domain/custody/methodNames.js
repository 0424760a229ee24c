import { english } from '../language/index.js';

export const methodNames = {
  scanned: english('scanned'),
  tapped: english('tapped'),
  bulk: english('marked in bulk'),
  inventoried: english('taken from the inventory'),
  matched: english('matched to an untagged piece'),
};

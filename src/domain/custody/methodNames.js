export const methodNames = {
  scanned: 'scanned',
  tapped: 'tapped',
  bulk: 'marked in bulk',
  inventoried: 'taken from the inventory',
  matched: 'matched to an untagged piece',
};

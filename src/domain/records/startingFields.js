// What the server owns on a record, as it is when the record is made.
const byType = {
  shipments: () => ({
    status: 'draft',
    itemCount: 0,
    signed: false,
    custodianUserId: null,
    custodianName: null,
    contested: false,
    contentsAt: 0,
    rollLots: [],
    linkedLoadId: null,
    loadNumber: null,
    loadDriverId: null,
    restored: false,
  }),
  items: () => ({ status: 'present' }),
  damages: () => ({ photoIds: [] }),
  photos: () => ({ remoteKey: null }),
  handOffs: () => ({ checks: [], completedAt: null }),
  customerLinks: () => ({ openedAt: null }),
  documents: () => ({ pdfKey: null, pdfHash: null }),
};

export const startingFields = type => byType[type]?.();

// `{ usedBytes, freeBytes, jobCount }`
export const measureStorage = async ({ folder, replica }) => ({
  usedBytes: (await folder.usedBytes()) + (await replica.measureBytes()),
  freeBytes: await folder.freeBytes(),
  jobCount: replica.holdings.ids().length,
});

// Gives how many jobs left the phone.
export const freeSpace = ({ sync }) => sync.freeSpace();

export const sourceOptions = [
  { value: 'any', label: 'Any type' },
  { value: 'assigned', label: 'Assigned' },
  { value: 'local', label: 'Local' },
  { value: 'training', label: 'Training' },
];

export const whenOptions = [
  { value: 'any', label: 'Any date' },
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'Next 7 days' },
  { value: 'past', label: 'Past' },
];

export const ownerOptions = [
  { value: false, label: 'Mine' },
  { value: true, label: 'Everyone’s' },
];

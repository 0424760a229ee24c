import { t } from '../../domain/language';

export const listSourceOptions = () => [
  { value: 'any', label: t('Any type') },
  { value: 'assigned', label: t('Assigned') },
  { value: 'local', label: t('Local') },
  { value: 'training', label: t('Training') },
];

export const listWhenOptions = () => [
  { value: 'any', label: t('Any date') },
  { value: 'today', label: t('Today') },
  { value: 'week', label: t('Next 7 days') },
  { value: 'past', label: t('Past') },
];

export const listOwnerOptions = () => [
  { value: false, label: t('Mine') },
  { value: true, label: t('Everyone’s') },
];

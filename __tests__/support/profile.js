import { screen } from '@testing-library/react-native';
import { fillOrder, tap } from './app';

export const openProfile = () => tap('Profile', 'tab');

export const signOut = async (confirmLabel = 'Yes, sign out') => {
  await openProfile();
  await tap('Sign out');
  await tap(confirmLabel);
  await screen.findByLabelText('Work e-mail');
};

export const syncNow = async () => {
  await tap('Sync now');
  await screen.findByRole('button', { name: 'Sync now', disabled: false });
};

// Ends on the new order's own screen.
export const createOrder = async order => {
  await tap('New order');
  await fillOrder(order);
  await tap('Save order');
  await screen.findByRole('button', { name: 'Hand-off' });
};

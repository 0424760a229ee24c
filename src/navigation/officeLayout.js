import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { isBrowser } from '../device/appInfo';
import { isAdmin } from '../domain/roles';
import { useUser } from '../store/workspace';
import { size } from '../theme';

export const useIsOffice = () => {
  const { width } = useWindowDimensions();
  const user = useUser();
  return isBrowser && isAdmin(user) && width >= size.office;
};

// What needs attention, which the table and the list beside it share. Null
// outside the office's layout.
export const OfficeAttentionContext = createContext(null);

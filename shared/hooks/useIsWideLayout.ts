import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/tokens';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayout;
}

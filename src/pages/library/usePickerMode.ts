import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabPageProps } from '../../lib/navigation/routeParams';

/** Picker mode ends when the user changes tab. A page pushed above the tabs does not end it. */
export function usePickerMode({ navigation, route }: TabPageProps<'Library'>): boolean {
  const isPicker = route.params?.isPicker ?? false;
  const isCurrentTab = useNavigationState(state => state.routes[state.index]?.key === route.key);

  useEffect(() => {
    if (!isCurrentTab) navigation.setParams({ isPicker: false });
  }, [isCurrentTab, navigation]);

  return isPicker;
}

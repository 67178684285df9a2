import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import type { IconType } from '../components/Icon';
import { IconButton } from '../components/IconButton';

type HeaderAction = { icon: IconType; label: string; onPress: () => void };

/** Shows the screen's own action in the header. */
export function useHeaderAction(action: HeaderAction | null): void {
  const navigation = useNavigation();
  const latestAction = useRef(action);
  const { icon, label = '' } = action ?? {};

  useLayoutEffect(() => {
    latestAction.current = action;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        icon && <IconButton icon={icon} label={label} onPress={() => latestAction.current?.onPress()} />,
    });
  }, [navigation, icon, label]);
}

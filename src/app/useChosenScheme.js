import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useDeviceStore } from '@shared/session';

export function useChosenScheme() {
  const theme = useDeviceStore((device) => device.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  // For what the phone draws itself: pickers, the share sheet and text menus.
  useEffect(() => colorScheme.set(theme), [theme]);
  return theme === 'system' ? system : theme;
}

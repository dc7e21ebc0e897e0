import { useColorScheme } from 'react-native';
import { useDeviceStore } from '@shared/session';

export function useChosenScheme() {
  const theme = useDeviceStore((device) => device.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return theme === 'system' ? system : theme;
}

import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Under Jest, NativeWind ignores class names. This makes a file's tests style their views as a phone does. */
export function applyNativeStyles() {
  const options = ['--input', 'src/shared/theme/global.css', '--config', 'tailwind.config.cjs'];
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), ...options], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => registerCSS(css));
}

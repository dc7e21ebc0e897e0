import { mapKeys, mapValues } from 'es-toolkit/object';
import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemes } from './paperTheme.js';
import { colors } from './tokens.js';

const variables = mapValues(colors, (tokens) => vars(mapKeys(tokens, (_, name) => `--${name}`)));

const SchemeContext = createContext('dark');

export const useScheme = () => useContext(SchemeContext);

/** For the places that a class name cannot reach: icons, gradients and Paper's props. */
export const useColors = () => colors[useScheme()];

/** A view whose contents use one theme's colours, such as the standings card that is white in both. */
export function ColorScope({ scheme, style, children }) {
  return (
    <SchemeContext value={scheme}>
      <View style={[variables[scheme], style]}>{children}</View>
    </SchemeContext>
  );
}

export function ThemeRoot({ scheme, children }) {
  return (
    <ColorScope scheme={scheme} style={[styles.root, { backgroundColor: colors[scheme].ground }]}>
      <PaperProvider theme={paperThemes[scheme]}>{children}</PaperProvider>
    </ColorScope>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

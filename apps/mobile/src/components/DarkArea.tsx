import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { colorVariables, PALETTES, SchemeContext } from '@/theme';
import type { Scheme } from '@/theme';

const VARIABLES = { light: vars(colorVariables(PALETTES.light)), dark: vars(colorVariables(PALETTES.dark)) };

export function SchemeArea({ scheme, style, ...view }: ViewProps & { scheme: Scheme }): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View {...view} style={[VARIABLES[scheme], style]} />
    </SchemeContext>
  );
}

/** Gives its children the dark palette whatever the system's setting, as around a photo. */
export function DarkArea(view: ViewProps): ReactElement {
  return <SchemeArea scheme="dark" {...view} />;
}

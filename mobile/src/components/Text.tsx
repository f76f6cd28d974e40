import { useEffect, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { announceAlert } from '../platform/access/announce';
import { FONTS } from '../platform/access/fonts';
import { scalable } from '../platform/access/textScale';
import { TYPE, useColors, type Palette } from '../theme';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
  color?: keyof Palette;
  centered?: boolean;
}

/** The two large sizes are headings, to the eye and to a screen reader. */
export function Text({
  size = 'body',
  weight,
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const { fontSize, lineHeight } = TYPE[size];
  const isHeading = size === 'heading' || size === 'title';
  const alert = rest.role === 'alert' && rest.children;
  useEffect(() => {
    if (alert && typeof alert === 'string') announceAlert(alert);
  }, [alert]);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      {...rest}
      style={[
        { fontSize: scalable(fontSize), lineHeight: scalable(lineHeight) },
        FONTS[weight ?? (isHeading ? 'semibold' : 'regular')],
        { color: colors[color], textAlign: centered ? 'center' : undefined },
        style,
      ]}
    />
  );
}

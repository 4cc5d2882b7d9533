import type { ComponentProps, ReactElement } from 'react';
import { Text } from '@/ui/text';

interface Props extends ComponentProps<typeof Text> {
  size: number;
  centred?: boolean;
}

/** A picture is the same for everyone, so its words do not follow the reader's text size. */
export function CardText({ size, centred, style, children, ...text }: Props): ReactElement | null {
  if (!children) return null;
  const lineHeight = Math.round(size * (size > 20 ? 1.2 : 1.36));
  return (
    <Text
      {...text}
      allowFontScaling={false}
      style={[{ fontSize: size, lineHeight }, centred && { textAlign: 'center' }, style]}
    >
      {children}
    </Text>
  );
}

export function Caption(text: Omit<Props, 'size'>): ReactElement {
  return <CardText size={12} variant="caption" tone="accent" {...text} />;
}

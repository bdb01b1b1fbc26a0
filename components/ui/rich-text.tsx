import { Text, type TextProps } from './text';

interface RichTextProps extends Omit<TextProps, 'children'> {
  /** Text in which `**` encloses the bold parts. */
  children: string;
}

export function RichText({ children, ...props }: RichTextProps) {
  return (
    <Text {...props}>
      {children.split('**').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          // A phone aligns a paragraph by its first character, so a bold part repeats the class.
          <Text
            key={index}
            variant={props.variant}
            color={props.color}
            weight="bold"
            className={props.className}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

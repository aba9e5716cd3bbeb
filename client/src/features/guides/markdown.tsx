import { Link } from 'expo-router';
import { Fragment, type ReactNode, useMemo } from 'react';
import { Text as Span, StyleSheet, type TextStyle, View } from 'react-native';
import { type RendererInterface, useMarkdown } from 'react-native-marked';
import { Card } from '@/ui/card';
import { HStack, VStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const WEB_ADDRESS = /^https?:\/\//i;

function List({ items, start }: { items: ReactNode[]; start: number | undefined }): ReactNode {
  return (
    <VStack role="list" gap="sm">
      {items.map((item, index) => (
        <HStack key={index} role="listitem" align="flex-start">
          <Text color="secondaryText" tabular style={styles.marker}>
            {start === undefined ? '•' : `${start + index}.`}
          </Text>
          {item}
        </HStack>
      ))}
    </VStack>
  );
}

function Table({ rows }: { rows: ReactNode[][][] }): ReactNode {
  return (
    <Card>
      {rows.map((cells, row) => (
        <HStack key={row} align="flex-start">
          {cells.map((cell, column) => (
            <VStack key={column} grow>
              <Text bold={row === 0}>{cell}</Text>
            </VStack>
          ))}
        </HStack>
      ))}
    </Card>
  );
}

/** Sets Markdown in the app's own type. HTML stays text, and a picture is only its description. */
function createRenderer(): RendererInterface {
  let count = 0;
  const keyed = (node: ReactNode): ReactNode => <Fragment key={count++}>{node}</Fragment>;
  const span = (style?: TextStyle) => (text: ReactNode) => keyed(<Span style={style}>{text}</Span>);
  const block = (text: ReactNode): ReactNode => keyed(<Text selectable>{text}</Text>);
  const link = (text: ReactNode, href: string): ReactNode =>
    keyed(
      <Link href={href} target="_blank" rel="noopener noreferrer">
        <Text color="accent" style={styles.link}>
          {text}
        </Text>
      </Link>,
    );

  return {
    paragraph: (children) => keyed(<View>{children}</View>),
    blockquote: (children) => keyed(<Card>{children}</Card>),
    heading: (text, _style, depth = 2) =>
      keyed(
        <Text
          variant={depth > 2 ? 'headline' : 'title'}
          heading={depth > 2 ? 3 : 2}
          style={styles.heading}
        >
          {text}
        </Text>,
      ),
    list: (ordered, items, ...[, , start = 1]) =>
      keyed(<List items={items} start={ordered ? start : undefined} />),
    listItem: (children) =>
      keyed(
        <VStack gap="sm" grow>
          {children}
        </VStack>,
      ),
    table: (header, rows) => keyed(<Table rows={[header, ...rows]} />),
    hr: () => keyed(<View role="separator" style={styles.heading} />),
    br: () => span()('\n'),
    text: (text) => (typeof text === 'string' ? span()(text) : block(text)),
    escape: span(),
    codespan: span(),
    strong: span(styles.strong),
    em: span(styles.emphasis),
    del: span(styles.deleted),
    code: block,
    html: block,
    link: (text, href) => (WEB_ADDRESS.test(href) ? link(text, href) : span()(text)),
    image: (_address, description) => block(description),
    linkImage: (_href, _address, description) => block(description),
  };
}

export function Markdown({ children }: { children: string }): ReactNode {
  const renderer = useMemo(() => createRenderer(), []);
  return <VStack>{useMarkdown(children, { renderer })}</VStack>;
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md },
  marker: { minWidth: space.lg, textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
  strong: { fontWeight: '600' },
  emphasis: { fontStyle: 'italic' },
  deleted: { textDecorationLine: 'line-through' },
});

import {Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AstRenderer, type RenderRules} from 'react-native-markdown-display';

import {useColors} from 'src/theme/useColors';

import {MarkdownImage} from '../images/MarkdownImage';
import {type LayoutNode, type NodeType, isPlain} from '../layout/nodes';
import {CodeBlock} from './CodeBlock';
import {Snippet} from './Snippet';
import {Row, Table, TableCell} from './Table';
import {ViewOnGitHubNotice} from './ViewOnGitHubNotice';
import {Details, Item, Quote, isOneParagraph} from './containers';
import {Paragraph, Span} from './text';

const GAP = 10;
const TIGHT_GAP = 4;
const MIRRORED = {left: 'right', center: 'center', right: 'left'} as const;

function Rule(): ReactElement {
  return (
    <View
      role="separator"
      style={[styles.rule, {backgroundColor: useColors().border}]}
    />
  );
}

const rules: {
  [Type in NodeType]: (
    node: LayoutNode<Type>,
    children: ReactNode[],
    /** The nearest first. */
    ancestors: LayoutNode[],
  ) => ReactNode;
} = {
  text: ({key, format, content}) =>
    isPlain(format) ? (
      content
    ) : (
      <Span key={key} format={format}>
        {content}
      </Span>
    ),
  image: ({key, image}) => <MarkdownImage key={key} image={image} />,
  paragraph: ({key, format}, children, [, owner]) => (
    <Paragraph
      key={key}
      format={format}
      style={owner && isOneParagraph(owner) && styles.fill}>
      {children}
    </Paragraph>
  ),
  flow: ({key, format}, children) => (
    <View
      key={key}
      style={[
        styles.flow,
        format.isRtl && styles.reversed,
        format.align &&
          styles[format.isRtl ? MIRRORED[format.align] : format.align],
      ]}>
      {children}
    </View>
  ),
  stack({key, spaced, tight, minHeight}, children) {
    if (children.length < 2 && !spaced && !minHeight)
      return <Fragment key={key}>{children}</Fragment>;
    const [gaps, above] = tight
      ? [styles.tight, styles.tightAbove]
      : [styles.loose, styles.looseAbove];
    return (
      <View
        key={key}
        style={[gaps, spaced && above, !!minHeight && {minHeight}]}>
        {children}
      </View>
    );
  },
  quote: (node, children) => (
    <Quote key={node.key} node={node}>
      {children}
    </Quote>
  ),
  item: (node, children) => (
    <Item key={node.key} node={node}>
      {children}
    </Item>
  ),
  details: (node, children) => (
    <Details key={node.key} node={node}>
      {children}
    </Details>
  ),
  code: node => <CodeBlock key={node.key} node={node} />,
  snippet: node => <Snippet key={node.key} permalink={node} />,
  table: (node, rows) => (
    <Table key={node.key} node={node}>
      {rows}
    </Table>
  ),
  row: (node, cells) => (
    <Row key={node.key} node={node}>
      {cells}
    </Row>
  ),
  cell: (node, children) => (
    <TableCell key={node.key} node={node}>
      {children}
    </TableCell>
  ),
  rule: ({key}) => <Rule key={key} />,
  notice: ({key, content}) => <ViewOnGitHubNotice key={key} text={content} />,
};

const renderer = new AstRenderer(rules as unknown as RenderRules, {});

export function renderLayout(node: LayoutNode): ReactNode {
  return renderer.renderNode(node, []);
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  loose: {gap: GAP},
  looseAbove: {paddingTop: GAP},
  tight: {gap: TIGHT_GAP},
  tightAbove: {paddingTop: TIGHT_GAP},
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 4,
  },
  reversed: {flexDirection: 'row-reverse'},
  left: {justifyContent: 'flex-start'},
  center: {justifyContent: 'center'},
  right: {justifyContent: 'flex-end'},
  rule: {height: 2, marginVertical: 6},
});

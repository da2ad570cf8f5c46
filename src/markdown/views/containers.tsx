import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon, Octicon, type OcticonName} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {ColorName} from 'src/theme/colors';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {fonts, markdownText} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import {toggleFold} from '../folds';
import type {LayoutNode} from '../layout/nodes';
import {useCell} from './CellContext';
import type {NodeProps} from './NodeProps';

/** Deeper levels are indented less, to leave room for their text. */
const FULL_INDENT_DEPTH = 5;

const ALERTS: Record<
  string,
  {title: string; icon: OcticonName; color: ColorName}
> = {
  note: {title: 'Note', icon: 'info', color: 'info'},
  tip: {title: 'Tip', icon: 'light-bulb', color: 'open'},
  important: {title: 'Important', icon: 'report', color: 'merged'},
  warning: {title: 'Warning', icon: 'alert', color: 'warning'},
  caution: {title: 'Caution', icon: 'stop', color: 'danger'},
};

export function Quote({node, children}: NodeProps<'quote'>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const alert = ALERTS[node.alert ?? ''];
  const [bar, indent] = node.depth < FULL_INDENT_DEPTH ? [3, 10] : [1, 2];
  return (
    <View
      style={[
        styles.quote,
        node.isRtl
          ? {borderRightWidth: bar, paddingRight: indent}
          : {borderLeftWidth: bar, paddingLeft: indent},
        alert && {borderColor: colors[alert.color]},
      ]}>
      {alert && !node.continued && (
        <View style={[styles.alert, node.isRtl && styles.reversed]}>
          <Octicon name={alert.icon} color={alert.color} />
          <Text variant="label" color={alert.color}>
            {alert.title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

/** Such an item's paragraph sits directly beside its marker, which saves a view. */
export function isOneParagraph({
  type,
  children: [content],
}: LayoutNode): boolean {
  return (
    type === 'item' &&
    content?.type === 'stack' &&
    !content.spaced &&
    content.children.length === 1 &&
    content.children[0]!.type === 'paragraph'
  );
}

export function Item({node, children}: NodeProps<'item'>): ReactElement {
  const styles = useStyles();
  const {marker, checked, continued, depth, isRtl} = node;
  const isDeep = depth >= FULL_INDENT_DEPTH;
  const markerProps = {testID: 'marker', 'aria-hidden': continued};
  const markerStyle = [!isDeep && styles.marker, continued && styles.unseen];
  return (
    <View
      style={[
        styles.item,
        isDeep && styles.deepItem,
        isRtl && styles.reversed,
      ]}>
      {checked === undefined ? (
        <Text
          {...markerProps}
          color="secondary"
          style={[
            styles.number,
            isRtl ? styles.rtlAlone : styles.alone,
            markerStyle,
          ]}>
          {marker}
        </Text>
      ) : (
        <View
          {...markerProps}
          style={[styles.task, isRtl && styles.reversed, markerStyle]}>
          {marker !== '' && (
            <Text
              color="secondary"
              style={[styles.number, isRtl && styles.rtl]}>
              {marker}
            </Text>
          )}
          <View
            accessible
            role="checkbox"
            aria-checked={checked}
            aria-disabled
            aria-label={checked ? 'Done' : 'To do'}
            style={styles.box}>
            <Icon
              name={checked ? 'checkbox' : 'square-outline'}
              size={18}
              color={checked ? 'accent' : 'secondary'}
            />
          </View>
        </View>
      )}
      {isOneParagraph(node) ? (
        children
      ) : (
        <View style={styles.rest}>{children}</View>
      )}
    </View>
  );
}

function spokenText(node: LayoutNode): string {
  if (node.type === 'text') return node.content;
  return node.type === 'image'
    ? node.image.alt
    : node.children.map(spokenText).join('');
}

export function Details({node, children}: NodeProps<'details'>): ReactElement {
  const styles = useStyles();
  const {cell} = useCell();
  if (node.continued) return <View>{children}</View>;
  const [summary, content] = children;
  return (
    <View>
      <Touchable
        label={spokenText(node.children[0]!) || 'Details'}
        aria-expanded={node.open}
        onPress={() => toggleFold(cell.id, {id: node.id, start: node.start})}
        style={styles.summary}>
        <Icon
          name={node.open ? 'chevron-down' : 'chevron-forward'}
          size={16}
          color="secondary"
        />
        <View style={[styles.rest, styles.untouchable]}>{summary}</View>
      </Touchable>
      {content}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  quote: {borderColor: colors.capsuleBorder},
  reversed: {flexDirection: 'row-reverse'},
  rtl: {writingDirection: 'rtl'},
  alert: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 4},
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  deepItem: {gap: 3},
  marker: {minWidth: 16},
  alone: {textAlign: 'right'},
  rtlAlone: {writingDirection: 'rtl', textAlign: 'left'},
  task: {flexDirection: 'row', justifyContent: 'flex-end', gap: 4},
  unseen: {opacity: 0},
  number: {...markdownText.body, ...fonts.tabular},
  box: {minHeight: 22, justifyContent: 'center'},
  rest: {flex: 1},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
  },
  // Selectable text would take the tap on Android.
  untouchable: {pointerEvents: 'none'},
}));

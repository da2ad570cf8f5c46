import {type ReactElement, useEffect, useState} from 'react';
import {AccessibilityInfo, View, useWindowDimensions} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {copyText} from 'src/device/clipboard';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {textStyles} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {ColoredCode} from '../code/ColoredCode';
import {languageOf} from '../code/colorLines';
import type {LayoutNode} from '../layout/nodes';
import {MAX_CODE_COLUMNS} from '../limits';
import {wholeCodeLines} from '../parse/find';
import {useCell} from './CellContext';
import {Suggestion} from './Suggestion';
import {SyncedScrollView} from './SyncedScrollView';
import {ViewOnGitHubNotice} from './ViewOnGitHubNotice';

const COLUMN_WIDTH = textStyles.code.fontSize * 0.61;
const FEEDBACK_MS = 2000;

const DRAWN_BY_GITHUB = new Map([
  ['mermaid', 'Mermaid diagram.'],
  ['math', 'Maths.'],
  ['geojson', 'Map.'],
  ['topojson', 'Map.'],
  ['stl', '3D model.'],
]);

const COPY_STATES = {
  ready: {label: 'Copy code', icon: 'copy-outline', color: 'secondary'},
  copied: {label: 'Copied', icon: 'checkmark', color: 'open'},
  failed: {
    label: 'Could not copy. Select the text instead',
    icon: 'alert-circle-outline',
    color: 'danger',
  },
} as const;

function CopyButton({id}: {id: string}): ReactElement {
  const {cell} = useCell();
  const [state, setState] = useState<keyof typeof COPY_STATES>('ready');
  useEffect(() => {
    if (state === 'ready') return undefined;
    AccessibilityInfo.announceForAccessibility(COPY_STATES[state].label);
    const timer = setTimeout(() => setState('ready'), FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [state]);
  async function copy(): Promise<void> {
    const code = wholeCodeLines(cell.text, id).join('\n');
    setState((await copyText(code)) ? 'copied' : 'failed');
  }
  return <IconButton {...COPY_STATES[state]} size={17} onPress={copy} />;
}

export function CodeBlock({
  node,
}: {
  node: LayoutNode<'code'>;
}): ReactElement | null {
  const {id, content, label = '', columns, continued, last} = node;
  const styles = useStyles();
  const {isSelectable = true} = useCell().options;
  const column = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const drawing = DRAWN_BY_GITHUB.get(label);
  // Its first cell draws all of a suggestion, since lines pair up across cells.
  if (label === 'suggestion') return continued ? null : <Suggestion id={id} />;
  return (
    <View>
      <View
        style={[
          styles.ground,
          !continued && styles.top,
          last && styles.bottom,
        ]}>
        <SyncedScrollView id={id}>
          <View style={styles.lines}>
            <ColoredCode
              selectable={isSelectable}
              code={content}
              language={languageOf(label)}
              style={{
                minWidth: Math.min(columns, MAX_CODE_COLUMNS) * column,
                maxWidth: MAX_CODE_COLUMNS * column,
              }}
            />
          </View>
        </SyncedScrollView>
        {!continued && (
          <View style={styles.copy}>
            <View style={[styles.ground, styles.copyGround]} />
            <CopyButton id={id} />
          </View>
        )}
      </View>
      {!!drawing && last && <ViewOnGitHubNotice text={drawing} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: {backgroundColor: colors.code},
  top: {
    minHeight: TOUCH_TARGET,
    paddingTop: 12,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
  },
  bottom: {
    paddingBottom: 12,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
  lines: {paddingLeft: 12, paddingRight: TOUCH_TARGET},
  copy: {position: 'absolute', top: 0, right: 0},
  copyGround: {position: 'absolute', top: 6, right: 0, width: 38, height: 26},
}));

import {type ReactElement, useRef} from 'react';
import {TextInput, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {Text} from 'src/components/labels/Text';
import {MAX_BODY} from 'src/domain/composer/draft';
import {mentionAt, withMention} from 'src/domain/composer/mentions';
import {
  type Reference,
  termAt,
  withReference,
} from 'src/domain/composer/references';
import {
  type Editing,
  SHORTCUTS,
  type Shortcut,
} from 'src/domain/composer/shortcuts';
import type {Thread} from 'src/domain/thread/types';
import {GUTTER} from 'src/theme/metrics';
import {textStyles} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import type {Editor} from '../hooks/useSelection';
import {MentionSuggestions, ReferenceSuggestions} from './Suggestions';
import {Toolbar} from './Toolbar';

type Props = {
  repo: string;
  label: string;
  placeholder: string;
  thread: Thread | null;
  editor: Editor;
  counter: number | null;
  autoFocus: boolean;
  readOnly: boolean;
};

function Counter({length}: {length: number}): ReactElement {
  const styles = useStyles();
  const isOver = length > MAX_BODY;
  return (
    <Text
      variant="caption"
      color={isOver ? 'danger' : 'secondary'}
      style={styles.counter}>
      {isOver && 'Too long: '}
      {length.toLocaleString('en')} / {MAX_BODY.toLocaleString('en')}
    </Text>
  );
}

export function BodyEditor({
  repo,
  label,
  thread,
  editor: {editing, apply, inputProps},
  counter,
  ...field
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const mention = field.readOnly ? null : mentionAt(editing);

  function edit(result: Editing): void {
    input.current?.focus();
    apply(result);
  }
  // Stable, so that a keystroke redraws neither the toolbar nor the suggestions.
  const insertReference = useLatestCallback((reference: Reference) =>
    edit(withReference(editing, reference)),
  );
  const applyShortcut = useLatestCallback((shortcut: Shortcut) =>
    edit(SHORTCUTS[shortcut](editing)),
  );

  return (
    <View style={styles.editor}>
      <TextInput
        ref={input}
        multiline
        aria-label={label}
        placeholderTextColor={colors.secondary}
        style={styles.input}
        {...field}
        {...inputProps}
      />
      {counter !== null && <Counter length={counter} />}
      {mention !== null && (
        <MentionSuggestions
          repo={repo}
          thread={thread}
          term={mention}
          onChoose={login => edit(withMention(editing, login))}
        />
      )}
      <ReferenceSuggestions
        repo={repo}
        term={(!field.readOnly && mention === null && termAt(editing)) || ''}
        onChoose={insertReference}
      />
      <Toolbar disabled={field.readOnly} onPress={applyShortcut} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  editor: {flex: 1},
  input: {
    flex: 1,
    padding: GUTTER,
    paddingTop: GUTTER,
    ...textStyles.large,
    textAlignVertical: 'top',
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  counter: {paddingHorizontal: GUTTER, paddingTop: 4, textAlign: 'right'},
}));

import {type ReactElement, useRef} from 'react';
import {TextInput, View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {MAX_BODY} from 'src/domain/composer/draft';
import {termAt, withReference} from 'src/domain/composer/references';
import {type Editing, SHORTCUTS} from 'src/domain/composer/shortcuts';
import {GUTTER} from 'src/theme/metrics';
import {textStyles} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import {useSelection} from '../hooks/useSelection';
import {Suggestions} from './Suggestions';
import {Toolbar} from './Toolbar';

type Props = {
  repo: string;
  label: string;
  placeholder: string;
  text: string;
  counter: number | null;
  autoFocus: boolean;
  readOnly: boolean;
  onChange: (text: string) => void;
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
  text,
  counter,
  onChange,
  ...field
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const {editing, apply, inputProps} = useSelection(text, onChange);
  function edit(result: Editing): void {
    input.current?.focus();
    apply(result);
  }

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
      <Suggestions
        repo={repo}
        term={(!field.readOnly && termAt(editing)) || ''}
        onChoose={number => edit(withReference(editing, number))}
      />
      <Toolbar
        disabled={field.readOnly}
        onPress={shortcut => edit(SHORTCUTS[shortcut](editing))}
      />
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

import {isEqual} from 'es-toolkit/predicate';
import {useState} from 'react';
import type {TextInputProps} from 'react-native';

import type {Editing, Selection} from 'src/domain/composer/shortcuts';

export type Editor = {
  editing: Editing;
  apply(edit: Editing): void;
  /** Puts the cursor back where it was, for a field that is drawn anew. */
  restore(): void;
  inputProps: TextInputProps;
};

/** Follows the cursor in a text field, and moves it after an edit of ours. */
export function useSelection(
  text: string,
  onChange: (text: string) => void,
): Editor {
  const [selection, setSelection] = useState<Selection>({
    start: text.length,
    end: text.length,
  });
  // A selection that is always imposed fights the keyboard on Android.
  const [isImposed, setIsImposed] = useState(true);
  const start = Math.min(selection.start, text.length);
  const end = Math.min(selection.end, text.length);

  return {
    editing: {text, start, end},
    apply(edit) {
      onChange(edit.text);
      setSelection({start: edit.start, end: edit.end});
      setIsImposed(true);
    },
    restore: () => setIsImposed(true),
    inputProps: {
      value: text,
      selection: isImposed ? selection : undefined,
      onChangeText(typed) {
        // The cursor's own event comes later, and in a browser not always.
        const cursor = Math.max(0, end + typed.length - text.length);
        onChange(typed);
        setSelection({start: cursor, end: cursor});
        setIsImposed(false);
      },
      onSelectionChange({nativeEvent: {selection: moved}}) {
        // Android reports a backwards drag with its ends swapped.
        const next = {
          start: Math.min(moved.start, moved.end),
          end: Math.max(moved.start, moved.end),
        };
        // After a keystroke it is as expected, and needs no second render.
        if (!isEqual(next, selection)) setSelection(next);
        if (isImposed) setIsImposed(false);
      },
    },
  };
}

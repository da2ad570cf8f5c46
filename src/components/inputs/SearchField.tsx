import type {ReactElement} from 'react';

import {IconButton} from 'src/components/buttons/IconButton';
import {Icon} from 'src/components/labels/Icon';

import {Field, type FieldProps} from './Field';

type Props = FieldProps & {value: string; onChangeText: (text: string) => void};

export function SearchField(props: Props): ReactElement {
  return (
    <Field
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="secondary" />}
      trailing={
        !!props.value && (
          <IconButton
            label="Clear"
            icon="close-circle"
            size={18}
            color="secondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

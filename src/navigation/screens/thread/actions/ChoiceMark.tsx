import type {ReactElement} from 'react';

import {Icon} from 'src/components/labels/Icon';

type Props = {isOn: boolean; isSingle: boolean};

export function ChoiceMark({isOn, isSingle}: Props): ReactElement {
  const single = isOn ? 'radio-button-on' : 'radio-button-off';
  const multiple = isOn ? 'checkbox' : 'square-outline';
  return (
    <Icon
      name={isSingle ? single : multiple}
      color={isOn ? 'accent' : 'secondary'}
    />
  );
}

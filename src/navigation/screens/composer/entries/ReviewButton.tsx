import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {useSheetHost} from 'src/contexts/SheetHost';
import type {ComposerTarget} from 'src/domain/composer/target';
import {useComposerLink} from 'src/navigation/screens/composer/hooks/useComposerLink';

type Props = {target: ComposerTarget | null; style?: StyleProp<ViewStyle>};

export function ReviewButton({target, style}: Props): ReactElement | null {
  const sheets = useSheetHost();
  const {open} = useComposerLink(target);
  function choose(): void {
    sheets.close();
    open();
  }
  return target && <Button label="Review" style={style} onPress={choose} />;
}

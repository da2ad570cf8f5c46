import {useNavigation} from '@react-navigation/native';

import type {ComposerTarget} from 'src/domain/composer/target';
import {selectDraft} from 'src/redux/composer/drafts';
import {useAccountSelector} from 'src/redux/store/hooks';

/** For a control that leads to the composer. Saving a draft again redraws nothing. */
export function useComposerLink(target: ComposerTarget | null): {
  hasDraft: boolean;
  open(): void;
} {
  const navigation = useNavigation();
  const hasDraft = useAccountSelector(
    state => !!target && !!selectDraft(state, target),
  );
  return {
    hasDraft,
    open() {
      if (target) navigation.navigate('Composer', target);
    },
  };
}

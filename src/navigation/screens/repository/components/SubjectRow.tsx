import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {stateLook} from 'src/components/labels/stateLook';
import {plainInlineText} from 'src/domain/inlineText';
import type {ListedSubject, SubjectFilter} from 'src/domain/repository/types';
import {counted, shortAge} from 'src/domain/wording';
import {useNow} from 'src/hooks/useNow';

type Props = {subject: ListedSubject} & Pick<SubjectFilter, 'repo' | 'type'>;

export function SubjectRow({subject, repo, type}: Props): ReactElement {
  const {number, title, state, author, comments, updatedAt} = subject;
  const navigation = useNavigation();
  const now = useNow();
  const {name, icon, color} = stateLook(state, type);
  const detail = [
    `#${number}`,
    author,
    comments > 0 && counted(comments, 'comment'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <MenuRow
      label={plainInlineText(title)}
      title={<InlineText text={title} />}
      detail={detail}
      accessibilityHint={`${name} · ${detail}`}
      icon={<Octicon name={icon} size={18} color={color} />}
      trailing={
        <Text variant="caption" color="secondary">
          {shortAge(updatedAt, now)}
        </Text>
      }
      onPress={() =>
        navigation.dispatch(StackActions.push('Thread', {type, repo, number}))
      }
    />
  );
}

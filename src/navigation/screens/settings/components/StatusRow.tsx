import {useIsFocused} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Icon} from 'src/components/labels/Icon';
import {useApiStatusQuery} from 'src/redux/settings/statusApi';
import {useAppSelector} from 'src/redux/store/hooks';
import type {ColorName} from 'src/theme/colors';

const INDICATORS = new Map<string | undefined, ColorName>([
  ['none', 'open'],
  ['minor', 'warning'],
  ['major', 'danger'],
  ['critical', 'danger'],
  ['maintenance', 'info'],
]);

/** Checks each time that Settings comes into view, and on a tap. */
export function StatusRow(): ReactElement {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const skip = !isFocused || !isForeground;
  const {data, isError, isFetching, refetch} = useApiStatusQuery(undefined, {
    skip,
  });
  const status = isError || isFetching ? undefined : data;
  const unknown = isError
    ? 'Could not reach the status page. Tap to retry.'
    : 'Checking…';
  const color = INDICATORS.get(status?.indicator) ?? 'secondary';
  return (
    <MenuRow
      label="API status"
      icon="pulse-outline"
      detail={
        status
          ? `${status.description} · ${format(status.fetchedAt, 'HH:mm')}`
          : unknown
      }
      trailing={<Icon name="ellipse" size={14} color={color} />}
      onPress={() => skip || refetch()}
    />
  );
}

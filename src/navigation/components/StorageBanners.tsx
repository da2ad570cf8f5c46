import type {ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import type {EntryDefinition} from 'src/redux/persistence/entry';
import {
  selectIsStorageFull,
  unreadableEntriesDismissed,
} from 'src/redux/persistence/storageStatusSlice';
import {APP_OWNER, STORED_ENTRIES} from 'src/redux/persistence/storedEntries';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';

const DEFINITIONS: Record<string, EntryDefinition> = STORED_ENTRIES;

/** Says what could not be saved or read, for the app and the active account. */
export function StorageBanners(): ReactElement {
  const {app} = useRuntime();
  const isFull = useAppSelector(selectIsStorageFull);
  const activeId = useAppSelector(state => state.accounts.activeId);
  const owners = activeId ? [APP_OWNER, activeId] : [APP_OWNER];
  const labels = useAppSelector(state => state.storageStatus.unreadableEntries)
    .filter(({owner}) => owners.includes(owner))
    .flatMap(({name}) => DEFINITIONS[name]?.label ?? []);
  return (
    <>
      {isFull && (
        <Banner message="Storage is full. Changes may be lost if the app closes." />
      )}
      {labels.length > 0 && (
        <Banner
          message={`Some saved data is damaged or from a newer version of the app, and was set aside: ${labels.sort().join(', ')}.`}
          action={{
            label: 'Dismiss',
            onPress: () => app.dispatch(unreadableEntriesDismissed(owners)),
          }}
        />
      )}
    </>
  );
}

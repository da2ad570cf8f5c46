import type {App} from '../App';
import {fill, find, findAll, press, swipe} from './screen';

const ROW = /^inbox-row-/;

export async function submitToken(app: App, token: string): Promise<void> {
  await press(app, 'Use a token');
  await fill(app, 'Token', token);
  await press(app, 'Continue');
}

export async function signIn(app: App, token: string): Promise<void> {
  await submitToken(app, token);
  await find(app, {testID: 'inbox-list'});
}

export async function expectUnread(app: App, count: number): Promise<void> {
  await find(app, {testID: 'unread-count', text: String(count)});
}

/** The ids of the rows in the window, top first. */
export const rowIds = (app: App): string[] =>
  findAll(app, {testID: ROW}).map(row => row.props.testID.replace(ROW, ''));

export async function clearRow(app: App, id: string): Promise<void> {
  swipe(app, await find(app, {testID: `inbox-row-${id}`}));
  await app.until(`row ${id} to go`, () => !rowIds(app).includes(id));
}

/** Swipes the top row away that many times, and returns the ids. */
export async function clearRows(app: App, count: number): Promise<string[]> {
  const ids: string[] = [];
  while (ids.length < count) {
    const id = await app.until('a row', () => rowIds(app)[0]);
    await clearRow(app, id);
    ids.push(id);
  }
  return ids;
}

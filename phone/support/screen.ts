import type {App} from '../App';
import {WINDOW} from '../Device';
import type {View} from '../fabric/View';

type Pattern = string | RegExp;
export type Query = {
  role?: string;
  name?: Pattern;
  text?: Pattern;
  testID?: Pattern;
};

const SWIPE_DISTANCE = -200;

const fits = (actual: string | undefined, wanted?: Pattern): boolean =>
  wanted instanceof RegExp
    ? wanted.test(actual ?? '')
    : wanted === undefined || wanted === actual;

const hides = ({props}: View): boolean =>
  props.display === 'none' ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

function isShown(view: View): boolean {
  const {x, y, width, height} = view.frameIn();
  return (
    Math.min(x + width, WINDOW.width) > Math.max(x, 0) &&
    Math.min(y + height, WINDOW.height) > Math.max(y, 0) &&
    !view.lineage.some(hides)
  );
}

/** The views in the window that fit a query, top first. */
export function findAll(app: App, query: Query): View[] {
  const matches = (view: View): boolean => {
    const {role, accessibilityRole, accessibilityLabel, testID} = view.props;
    return (
      fits(testID, query.testID) &&
      fits(role ?? accessibilityRole, query.role) &&
      (!query.name || fits(accessibilityLabel ?? view.text, query.name)) &&
      (!query.text || fits(view.text, query.text))
    );
  };
  return app.surface.views
    .filter(view => matches(view) && isShown(view))
    .sort((a, b) => a.frameIn().y - b.frameIn().y);
}

/** Waits for a view that fits, and is not disabled. */
export function find(app: App, query: Query): Promise<View> {
  return app.until(Object.values(query).join(' '), () =>
    findAll(app, query).find(view => !view.props.accessibilityState?.disabled),
  );
}

/** Puts a finger on a view, and returns a function that lifts it. */
export function touchDown(app: App, view: View): () => void {
  const {x, y, width, height} = view.frameIn();
  const touch = {
    ...{identifier: 0, target: view.tag, timestamp: app.device.clock.uptime()},
    ...{locationX: width / 2, locationY: height / 2},
    ...{pageX: x + width / 2, pageY: y + height / 2},
  };
  const event = {...touch, changedTouches: [touch]};
  app.surface.send(view, 'TouchStart', {...event, touches: [touch]});
  return () => app.surface.send(view, 'TouchEnd', {...event, touches: []});
}

export async function tap(app: App, query: Query): Promise<void> {
  touchDown(app, await find(app, query))();
}

/** Holds a view until its menu opens. */
export async function openMenu(app: App, query: Query): Promise<void> {
  const lift = touchDown(app, await find(app, query));
  await find(app, {role: 'dialog'});
  lift();
}

/** Drags the list inside a view down to an offset, and returns that list. */
export async function scroll(app: App, query: Query, y: number): Promise<View> {
  const frame = await find(app, query);
  const list = app.surface.views.find(
    view => view.name === 'RCTScrollView' && view.lineage.includes(frame),
  )!;
  app.surface.send(list, 'ScrollBeginDrag');
  app.surface.emit('command', list, 'scrollTo', [0, y, false]);
  app.surface.send(list, 'ScrollEndDrag');
  return list;
}

/** Waits for a button that is drawn over a list, as a sticky header is. */
export function findSticky(app: App, list: View, name: Pattern): Promise<View> {
  return app.until(`${name} to stick`, () =>
    findAll(app, {role: 'button', name}).find(
      view =>
        !view.lineage.includes(list) &&
        Math.abs(view.frameIn().y - list.frameIn().y) <= 1,
    ),
  );
}

export const press = (app: App, name: Pattern): Promise<void> =>
  tap(app, {role: 'button', name});

export async function fill(
  app: App,
  name: Pattern,
  text: string,
): Promise<void> {
  const field = await app.until(`the field ${name}`, () =>
    findAll(app, {name}).find(view => view.name.includes('TextInput')),
  );
  const eventCount = field.props.mostRecentEventCount + 1;
  app.surface.send(field, 'Change', {text, eventCount});
  await app.until('the text to show', () => field.props.text === text);
}

export function swipe(app: App, view: View): void {
  app.native.gestures.drag(view, SWIPE_DISTANCE);
}

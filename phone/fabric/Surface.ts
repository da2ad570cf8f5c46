import {EventEmitter} from 'node:events';
import type {Yoga} from 'yoga-layout/load';

import type {Engine, Untyped} from '../engine/Engine';
import {Layout} from './Layout';
import {type Props, type ShadowNode, View} from './View';

export const ROOT_TAG = 1;

type Events = {
  /** A view is new, or has a new frame. */
  layout: [view: View];
  command: [view: View, name: string, args: Untyped[]];
  /** Reanimated sees each event before React does. */
  event: [view: View, name: string, payload: Props];
};

/** The app's window: the views that React has committed, and their events. */
export class Surface extends EventEmitter<Events> {
  readonly root = new View(ROOT_TAG, 'RootView', null);
  /** Set by React as it starts. */
  dispatchToReact: Untyped;
  private readonly layout: Layout;

  constructor(
    private readonly js: Engine,
    yoga: Yoga,
  ) {
    super();
    this.layout = new Layout(yoga);
  }

  get views(): View[] {
    const under = (view: View): View[] => [
      view,
      ...view.children.flatMap(under),
    ];
    return under(this.root);
  }

  has(view: View): boolean {
    return view.lineage.at(-1) === this.root;
  }

  commit(children: ShadowNode[]): void {
    this.mount({view: this.root, props: this.root.props, children});
    this.relayout();
  }

  relayout(): void {
    for (const view of this.layout.run(this.root)) {
      if (view.props.onLayout) this.send(view, 'Layout', {layout: view.frame});
      this.emit('layout', view);
    }
  }

  /** Sends a native event: `Layout` reaches the view's `onLayout`. */
  send(view: View, name: string, details: Props = {}): void {
    const payload = {target: view.tag, ...details};
    this.js.post(() => {
      if (!this.has(view)) return;
      this.emit('event', view, `on${name}`, payload);
      this.dispatchToReact(view.handle, `top${name}`, this.js.copy(payload));
    });
  }

  private mount(node: ShadowNode): View {
    const {view} = node;
    if (view.node === node) return view;
    view.children.forEach(child => (child.parent = null));
    view.node = node;
    view.props = node.props;
    view.children = node.children.map(child => this.mount(child));
    view.children.forEach(child => (child.parent = view));
    return view;
  }
}

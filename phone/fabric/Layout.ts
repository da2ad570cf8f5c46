import {sumBy} from 'es-toolkit';
import {shallowEqual} from 'react-redux';
import type {Config, Node, Yoga} from 'yoga-layout/load';

import {WINDOW} from '../Device';
import type {Props, View} from './View';
import {applyStyle} from './style';

export const TEXT_VIEWS = /^RCT(Selectable)?Text$|TextInput/;

type Size = {width: number; height: number};
type Entry = {node: Node; props?: Props; animated?: Props; children: View[]};

/** There are no fonts here, so every letter is half as wide as it is tall. */
function measureText(view: View, room: number): Size {
  const {fontSize, lineHeight, numberOfLines, text} = view.props;
  const size = fontSize ?? 14;
  const widths = String(text ?? view.text)
    .split('\n')
    .map(line => (line.length * size) / 2);
  const width = Math.min(Math.max(...widths), room > 0 ? room : Infinity);
  const lines = sumBy(widths, each => Math.ceil(each / width) || 1);
  const shown = Math.min(lines, numberOfLines || Infinity);
  return {width, height: shown * (lineHeight ?? size * 1.2)};
}

/** Lays views out with Yoga, the engine that React Native itself uses. */
export class Layout {
  private readonly entries = new Map<View, Entry>();
  private readonly config: Config;

  constructor(private readonly yoga: Yoga) {
    this.config = yoga.Config.create();
    this.config.setErrata(yoga.ERRATA_ALL);
    this.config.setPointScaleFactor(WINDOW.scale);
  }

  /** Updates every frame, and returns the views that are new or have moved. */
  run(root: View): View[] {
    const known = new Set(this.entries.keys());
    this.sync(root).calculateLayout(WINDOW.width, WINDOW.height);
    const moved: View[] = [];
    for (const [view, {node}] of this.entries) {
      if (view.lineage.at(-1) !== root) {
        node.free();
        this.entries.delete(view);
        continue;
      }
      const {left: x, top: y, width, height} = node.getComputedLayout();
      const frame = {x, y, width, height};
      if (!known.has(view) || !shallowEqual(frame, view.frame))
        moved.push(view);
      view.frame = frame;
    }
    return moved;
  }

  private sync(view: View): Node {
    const isText = TEXT_VIEWS.test(view.name);
    let entry = this.entries.get(view);
    if (!entry) {
      entry = {node: this.yoga.Node.create(this.config), children: []};
      if (isText) entry.node.setMeasureFunc(room => measureText(view, room));
      this.entries.set(view, entry);
    }
    const {node} = entry;

    if (entry.props !== view.props || entry.animated !== view.animatedProps) {
      // A blank node, because a prop that is gone must lose its effect.
      const styled = this.yoga.Node.create(this.config);
      applyStyle(this.yoga, styled, {...view.props, ...view.animatedProps});
      node.copyStyle(styled);
      styled.free();
      Object.assign(entry, {props: view.props, animated: view.animatedProps});
    }

    const before = entry.children;
    entry.children = view.children;
    if (isText) {
      if (before !== view.children) node.markDirty();
      return node;
    }
    const nodes = view.children.map(child => this.sync(child));
    const tags = (views: View[]): string => views.map(({tag}) => tag).join();
    if (tags(before) !== tags(view.children)) {
      while (node.getChildCount()) node.removeChild(node.getChild(0));
      nodes.forEach((child, index) => node.insertChild(child, index));
    }
    return node;
  }
}

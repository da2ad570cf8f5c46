import type {Untyped} from '../engine/Engine';

export type Props = Record<string, Untyped>;
export type Rect = {x: number; y: number; width: number; height: number};

/** What React builds and clones: one revision of a view. */
export type ShadowNode = {view: View; props: Props; children: ShadowNode[]};

/** A view as it was last committed. */
export class View {
  parent: View | null = null;
  children: View[] = [];
  props: Props = {};
  /** What Reanimated has set, which outranks React's props. */
  animatedProps: Props = {};
  /** Relative to the parent. Transforms are not applied. */
  frame: Rect = {x: 0, y: 0, width: 0, height: 0};
  scroll = {x: 0, y: 0};
  node: ShadowNode | null = null;

  constructor(
    readonly tag: number,
    readonly name: string,
    /** React's fiber, to which events are addressed. */
    public handle: Untyped,
  ) {}

  /** This view, its parent, and so on up. */
  get lineage(): View[] {
    const lineage: View[] = [this];
    for (let view = this.parent; view; view = view.parent) lineage.push(view);
    return lineage;
  }

  get text(): string {
    return this.name === 'RCTRawText'
      ? this.props.text
      : this.children.map(child => child.text).join('');
  }

  /** The frame in an ancestor's content, or else in the window. */
  frameIn(ancestor?: View): Rect {
    const rect = {...this.frame};
    if (ancestor === this) return {...rect, x: 0, y: 0};
    for (const view of this.lineage.slice(1)) {
      if (view === ancestor) break;
      rect.x += view.frame.x - (ancestor ? 0 : view.scroll.x);
      rect.y += view.frame.y - (ancestor ? 0 : view.scroll.y);
    }
    return rect;
  }
}

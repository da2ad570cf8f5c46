import type {Untyped} from '../engine/Engine';
import type {Surface} from './Surface';
import type {Props, Rect, ShadowNode} from './View';

type Report = (...numbers: number[]) => void;

const numbers = ({x, y, width, height}: Rect) => [x, y, width, height];

/** The calls that the UI manager and the DOM module share. */
export function createMeasuring(surface: Surface): object {
  return {
    measure({view}: ShadowNode, report: Report) {
      const {x, y} = view.frameIn();
      report(...numbers(view.frame), x, y);
    },
    measureInWindow: ({view}: ShadowNode, report: Report) =>
      report(...numbers(view.frameIn())),
    measureLayout: (
      {view}: ShadowNode,
      ancestor: ShadowNode,
      fail: () => void,
      report: Report,
    ) =>
      surface.has(view) && view.lineage.includes(ancestor.view)
        ? report(...numbers(view.frameIn(ancestor.view)))
        : fail(),
    getBoundingClientRect: ({view}: ShadowNode) => numbers(view.frameIn()),
    setNativeProps({view}: ShadowNode, props: Props) {
      view.props = {...view.props, ...props};
    },
  };
}

/** What a ref to a view can do, after NativeDOM.cpp. */
export function createDom(surface: Surface): object {
  return {
    ...createMeasuring(surface),
    linkRootNode(_: number, handle: Untyped) {
      surface.root.handle = handle;
      return {view: surface.root};
    },
    isConnected: ({view}: ShadowNode) => !view || surface.has(view),
    getParentNode: ({view}: ShadowNode) => view?.parent?.handle,
    getChildNodes: ({view}: ShadowNode) =>
      view.children.map(child => child.handle),
  };
}

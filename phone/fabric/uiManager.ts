import type {Untyped} from '../engine/Engine';
import type {Surface} from './Surface';
import {type Props, type ShadowNode, View} from './View';
import {createMeasuring} from './dom';

const DEFAULT_PRIORITY = 0;
/** Worklets pass an object with this key by reference, as they do native state. */
const NATIVE_OBJECT = {REANIMATED_MAGIC_KEY: true};

/** `nativeFabricUIManager`, after UIManagerBinding.cpp. */
export function createUiManager(surface: Surface): object {
  const clone = (node: ShadowNode, changes: Partial<ShadowNode>) => ({
    ...node,
    children: [...node.children],
    ...changes,
  });
  const merged = (node: ShadowNode, diff: Props) => ({...node.props, ...diff});

  return {
    ...createMeasuring(surface),
    createNode: (
      ...[tag, name, , props, handle]: [number, string, number, Props, Untyped]
    ): ShadowNode => ({
      ...NATIVE_OBJECT,
      view: new View(tag, name, handle),
      props: {...props},
      children: [],
    }),
    cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, {children: []}),
    cloneNodeWithNewProps: (node: ShadowNode, diff: Props) =>
      clone(node, {props: merged(node, diff)}),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, diff: Props) =>
      clone(node, {props: merged(node, diff), children: []}),
    appendChild: (parent: ShadowNode, child: ShadowNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
    completeRoot: (_: number, set: ShadowNode[]) => surface.commit(set),

    registerEventHandler: (dispatch: Untyped) =>
      void (surface.dispatchToReact = dispatch),
    dispatchCommand: ({view}: ShadowNode, name: string, args: unknown[]) =>
      surface.emit('command', view, name, args),
    findShadowNodeByTag_DEPRECATED: (tag: number) =>
      surface.views.find(view => view.tag === tag)?.node ?? null,
    setIsJSResponder: () => {},
    sendAccessibilityEvent: () => {},
    configureNextLayoutAnimation: () => {},

    unstable_DefaultEventPriority: DEFAULT_PRIORITY,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => DEFAULT_PRIORITY,
  };
}

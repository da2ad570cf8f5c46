import type {ReactNode} from 'react';

import type {LayoutNode, NodeType} from '../layout/nodes';

export type NodeProps<Type extends NodeType> = {
  node: LayoutNode<Type>;
  children: ReactNode[];
};

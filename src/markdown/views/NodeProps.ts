import type {ReactNode} from 'react';

import type {Node, NodeType} from '../layout/nodes';

export type NodeProps<Type extends NodeType> = {
  node: Node<Type>;
  children: ReactNode[];
};

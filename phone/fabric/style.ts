import {upperFirst} from 'es-toolkit';
import type {Node, Yoga} from 'yoga-layout/load';

import type {Untyped} from '../engine/Engine';
import type {Props} from './View';

const NUMBERS =
  /^((min|max)?(width|height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/i;
const SIDE = '(Top|Bottom|Left|Right|Start|End|Horizontal|Vertical)?';
const SPACING = new RegExp(`^(margin|padding)${SIDE}$`);
const BORDER = new RegExp(`^(border)${SIDE}Width$`);
const OFFSETS = /^(top|bottom|left|right|start|end|inset)$/;
const GUTTERS: Props = {gap: 'ALL', rowGap: 'ROW', columnGap: 'COLUMN'};
/** A keyword prop's setter, and the prefix of its constants. */
const KEYWORDS: Record<string, [string, string]> = {
  alignContent: ['setAlignContent', 'ALIGN'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};

/** Gives a Yoga node the layout props among a view's props. */
export function applyStyle(yoga: Yoga, node: Node, props: Props): void {
  const set = (setter: string, ...args: unknown[]): void =>
    (node as Untyped)[setter](...args);
  const constant = (prefix: string, word = 'all'): number =>
    (yoga as Untyped)[
      `${prefix}_${word.replace('nowrap', 'no-wrap').replace('-', '_').toUpperCase()}`
    ];

  for (const [name, value] of Object.entries(props)) {
    if (value === null || value === undefined) continue;
    const keyword = KEYWORDS[name];
    const [, box, side] = SPACING.exec(name) ?? BORDER.exec(name) ?? [];
    if (keyword) set(keyword[0], constant(keyword[1], value));
    else if (box) set(`set${upperFirst(box)}`, constant('EDGE', side), value);
    else if (NUMBERS.test(name)) set(`set${upperFirst(name)}`, value);
    else if (GUTTERS[name]) {
      set('setGap', constant('GUTTER', GUTTERS[name]), value);
    } else if (OFFSETS.test(name)) {
      set('setPosition', constant('EDGE', name.replace('inset', 'all')), value);
    }
  }
}

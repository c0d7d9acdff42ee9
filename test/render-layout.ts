import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';

type LayoutNode = { type: string; props: Record<string, any> };

/** The views that expo-widgets' `WidgetsDynamicView` can draw and the layouts use. */
const VIEW_NAMES = [
  'AccessoryWidgetBackground',
  'HStack',
  'Image',
  'Label',
  'ProgressView',
  'Spacer',
  'Text',
  'VStack',
  'ZStack',
];

function createNode(type: string, props: LayoutNode['props']): LayoutNode {
  return { type, props };
}

/**
 * Evaluates a layout as the widget extension does: from the string that Babel made of it, in a context whose only
 * globals are the views, the modifiers and the JSX runtime. A reference to anything else throws.
 */
export function renderLayout<Result>(
  layout: (props: any, environment: any) => Result,
  props: object,
  environment: object,
  now = 0
) {
  const views = Object.fromEntries(VIEW_NAMES.map((name) => [name, name]));
  const jsxRuntime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: 'widget' };
  const globals = { ...views, ...modifiers, ...jsxRuntime, props: JSON.parse(JSON.stringify(props)), environment, now };
  return runInNewContext(`Date.now = () => now; (${layout})(props, environment)`, globals) as Result;
}

export function listNodes(root: unknown): LayoutNode[] {
  if (Array.isArray(root)) return root.flatMap(listNodes);
  if (!root || typeof root !== 'object') return [];
  const node = root as LayoutNode;
  return [node, ...listNodes(node.props.children)];
}

/** The text of each `Text` and `Label`. A native countdown reads `timer:` and the time at which it ends. */
export function listTexts(root: unknown): string[] {
  return listNodes(root).flatMap(({ type, props }) => {
    if (type === 'Label') return [props.title];
    if (type !== 'Text') return [];
    return [props.timerInterval ? `timer:${props.timerInterval.upper.getTime()}` : props.children];
  });
}

export function listModifiers(root: unknown, modifierType: string): Record<string, any>[] {
  return listNodes(root)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === modifierType);
}

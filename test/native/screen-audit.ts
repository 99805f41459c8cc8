/** Checks on the rendered native tree for faults that a browser does not show. */
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const isHost = (node: ReactTestInstance) => typeof node.type === 'string';
const isInput = (node: ReactTestInstance) => String(node.type) === 'TextInput';
const isText = (node: ReactTestInstance) => String(node.type) === 'Text';
/** `Pressable` gives its host view an `onClick`, for keyboards and screen readers. */
const isPressable = (node: ReactTestInstance) => isHost(node) && typeof node.props.onClick === 'function';

function listHostAncestors({ parent }: ReactTestInstance): ReactTestInstance[] {
  if (!parent) return [];
  return isHost(parent) ? [parent, ...listHostAncestors(parent)] : listHostAncestors(parent);
}

function getAccessibleName(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  const { props, children } = node;
  if (props['aria-hidden'] || props.accessibilityElementsHidden) return '';
  const label = isHost(node) ? (props['aria-label'] ?? props.accessibilityLabel) : undefined;
  return label ?? children.map(getAccessibleName).join(' ').trim();
}

function findControlViolations(node: ReactTestInstance): string[] {
  if (!isPressable(node) && !isInput(node)) return [];
  if (node.props.accessible === false || isHiddenFromAccessibility(node)) return [];
  const name = getAccessibleName(node);
  const violations: string[] = [];
  if (name === '') violations.push(`A ${node.type} control has no accessible name`);
  if (isPressable(node) && !node.props.role && !node.props.accessibilityRole)
    violations.push(`Control "${name}" has no role`);
  // VoiceOver treats an accessible view as one element, and cannot focus its descendants.
  if (listHostAncestors(node).some(({ props }) => props.accessible))
    violations.push(`Control "${name}" is nested in an accessible view`);
  return violations;
}

function findTextViolations(node: ReactTestInstance): string[] {
  const strings = node.children.filter((child) => typeof child === 'string');
  if (strings.length === 0 || isInput(node)) return [];
  const text = [node, ...listHostAncestors(node)].find(isText);
  if (!text) return [`String "${strings.join('')}" is outside <Text>`];
  // Android falls back to the system font for a weight that was not registered under the family.
  const { fontFamily, fontWeight = 'normal' } = StyleSheet.flatten(text.props.style) ?? {};
  return fontFamily && fontWeight !== 'normal'
    ? [`fontWeight=${fontWeight} is set on fontFamily=${fontFamily}`]
    : [];
}

export function findScreenViolations(): string[] {
  return screen.UNSAFE_root.findAll(() => true).flatMap((node) => [
    ...findControlViolations(node),
    ...findTextViolations(node),
  ]);
}

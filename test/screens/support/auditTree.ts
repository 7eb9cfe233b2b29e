import {screen} from '@testing-library/react-native';

const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];

function isHost(node) {
  return typeof node.type === 'string';
}

function isControl({type, props}) {
  return (
    type === 'TextInput' ||
    SWITCH_TYPES.includes(type) ||
    Boolean(props.onClick ?? props.onPress)
  );
}

function getSpokenText(node) {
  if (typeof node === 'string') {
    return node;
  }
  const props = isHost(node) ? node.props : {};
  if (props['aria-hidden']) {
    return '';
  }
  // A native switch ignores `aria-label`.
  const ariaLabel = SWITCH_TYPES.includes(node.type)
    ? undefined
    : props['aria-label'];
  return (
    props.accessibilityLabel ??
    ariaLabel ??
    node.children.map(getSpokenText).join('')
  );
}

function hasAccessibleAncestor({parent}) {
  return (
    parent !== null &&
    ((isHost(parent) && parent.props.accessible) ||
      hasAccessibleAncestor(parent))
  );
}

function listControlViolations(control) {
  const {type, props} = control;
  const name = getSpokenText(control).trim();
  const hasRole = type === 'TextInput' || props.role || props.accessibilityRole;
  return [
    !hasRole && 'has no role',
    !name && 'has no name',
    hasAccessibleAncestor(control) &&
      'is inside an accessible view, where VoiceOver cannot reach it',
  ]
    .filter(Boolean)
    .map(violation => `${type} "${name}" ${violation}`);
}

/** Controls that a screen reader cannot use, and class names that NativeWind left unresolved. */
export function listTreeViolations() {
  const hostNodes = screen.UNSAFE_root.findAll(isHost);
  return [
    ...hostNodes.filter(isControl).flatMap(listControlViolations),
    ...hostNodes
      .filter(({props}) => props.className)
      .map(({type, props}) => `${type} ignores className "${props.className}"`),
  ];
}

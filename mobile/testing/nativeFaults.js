// What a browser draws and Jest's renderer lets pass, but a phone throws on or gets wrong.
import { StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const TEXT_HOLDERS = ['Text', 'TextInput', 'RNSVGTSpan'];

// A phone ignores these, and needs nothing in their place.
const FOR_BROWSERS = ['textOverflow', 'touchAction'];

const LENGTH = /^(auto|-?[\d.]+%)$/;
const ALLOWED_WORDS = [
  [/^position$/, /^(absolute|relative|static)$/],
  [/^display$/, /^(flex|none|contents)$/],
  [/^overflow$/, /^(visible|hidden|scroll)$/],
  [/^textAlign$/, /^(auto|left|right|center|justify)$/],
  [/^fontFamily$/, /^[^,]+$/],
  [/^(fontSize|lineHeight|flex)$/, /^$/],
  [/(width|height|radius|gap)$|^(margin|padding|top|bottom|start|end|left|right)/i, LENGTH],
];

function* styleFaults(style) {
  for (const [name, value] of Object.entries(StyleSheet.flatten(style) ?? {})) {
    const [, allowed] = ALLOWED_WORDS.find(([names]) => names.test(name)) ?? [];
    const isUnknown = !(name in NATIVE_STYLES) && !FOR_BROWSERS.includes(name);
    const isWrong =
      typeof value === 'string' ? allowed?.test(value) === false : Number.isNaN(value);
    if (isUnknown || isWrong) yield `style ${name}: ${value}`;
  }
}

const isControl = ({ props }) => Boolean(props.onClick || props.onChangeText);

function* faultsOf(node, parent, insideControl) {
  if (typeof node === 'string') {
    if (node && !TEXT_HOLDERS.includes(parent.type)) yield `"${node}" is outside a <Text>`;
    return;
  }
  const { type, props, children } = node;
  if (/^[a-z]/.test(type)) yield `<${type}> is a browser's`;
  if (insideControl && isControl(node)) yield 'a control inside another is hidden from VoiceOver';
  yield* styleFaults(props.style);
  yield* styleFaults(props.contentContainerStyle);
  for (const child of children ?? [])
    yield* faultsOf(child, node, insideControl || (props.accessible && isControl(node)));
}

/** The faults in a rendered tree, as `toJSON()` gives it. */
export const nativeFaults = (tree) => [
  ...new Set([tree].flat().flatMap((node) => [...faultsOf(node)])),
];

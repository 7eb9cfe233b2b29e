import {TEXT_SIZES} from '../../src/constants/fonts';
import {phoneStore} from './phoneState';

const styleSheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(styleSheet);

/** Scales each text size up to its `maxScale`, as a phone does. react-native-web ignores `maxFontSizeMultiplier`. */
export function applyTextSize(): void {
  const {textSize} = phoneStore.getState();
  const sizeRules = Object.entries(TEXT_SIZES).map(
    ([name, {fontSize, lineHeight, maxScale}]) => {
      const scale = Math.min(parseFloat(textSize) / 100, maxScale);
      return `.text-${name} {font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px}`;
    },
  );
  styleSheet.replaceSync(
    `html {font-size: ${textSize}} ${sizeRules.join(' ')}`,
  );
}

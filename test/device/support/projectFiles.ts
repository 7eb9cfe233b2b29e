import {DOMParser} from '@xmldom/xmldom';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(file) {
  return path.resolve(__dirname, '../../..', file);
}

export function readProjectFile(file) {
  return readFileSync(resolveProjectPath(file), 'utf8');
}

export function parseXmlFile(file) {
  return new DOMParser().parseFromString(readProjectFile(file), 'text/xml')
    .documentElement;
}

function parsePlistValue(element) {
  const children = [...element.childNodes]
    .filter(node => node.tagName)
    .map(parsePlistValue);
  switch (element.tagName) {
    case 'plist':
      return children[0];
    case 'array':
      return children;
    case 'dict':
      return Object.fromEntries(
        children.flatMap((key, index) =>
          index % 2 === 0 ? [[key, children[index + 1]]] : [],
        ),
      );
    case 'true':
    case 'false':
      return element.tagName === 'true';
    default:
      return element.textContent;
  }
}

export function parsePlistFile(file) {
  return parsePlistValue(parseXmlFile(file));
}

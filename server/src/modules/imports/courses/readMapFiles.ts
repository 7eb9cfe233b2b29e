import {ApiError} from '@michikusa/core/contract/errors';
import {gpx, kmlWithFolders, type Folder, type Root} from '@tmcw/togeojson';
import {DOMParser, type Document, type Element} from '@xmldom/xmldom';
import type {GeoJSON} from 'geojson';
import {extractArchive, isArchive} from '../files/archive';
import {runFormatParser} from '../files/limits';
import {assertJsonDepth, assertXmlLimits} from '../files/nesting';
import {decodeText} from '../files/text';
import {
  extractMapContent,
  type Layer,
  type MapLine,
  type MapPin,
} from './mapContent';

const MAX_INFLATED_MB = 20;

export interface MapFile {
  name: string;
  description: string;
  lines: MapLine[];
  pins: MapPin[];
}

function createFormatError(): ApiError {
  return new ApiError(
    'import_format_unsupported',
    'Expected a GPX, KML, KMZ or GeoJSON file',
  );
}

function getChildText(parent: Element | undefined, tagName: string): string {
  const children = [...(parent?.childNodes ?? [])];
  return children.find(child => child.nodeName === tagName)?.textContent ?? '';
}

function listKmlLayers({children}: Root | Folder, name: string): Layer[] {
  return [
    {name, features: children.filter(child => child.type === 'Feature')},
    ...children
      .filter(child => child.type === 'folder')
      .flatMap(folder => listKmlLayers(folder, String(folder.meta.name ?? ''))),
  ];
}

function readKml(document: Document): MapFile {
  // Google Earth accepts a space after the commas of a tuple. togeojson would drop or misread such points.
  for (const element of [...document.getElementsByTagName('coordinates')]) {
    element.textContent = (element.textContent ?? '')
      .split(',')
      .map(part => part.trim())
      .join(',');
  }
  const [container] = document.getElementsByTagName('Document');
  return {
    name: getChildText(container, 'name'),
    description: getChildText(container, 'description'),
    ...extractMapContent(listKmlLayers(kmlWithFolders(document), '')),
  };
}

function readGpx(document: Document, root: Element): MapFile {
  // GPX 1.0 has no metadata element.
  const [container = root] = document.getElementsByTagName('metadata');
  return {
    name: getChildText(container, 'name'),
    description: getChildText(container, 'desc'),
    ...extractMapContent([{name: '', features: gpx(document).features}]),
  };
}

function readXml(text: string): MapFile {
  assertXmlLimits(text);
  // Recoverable errors, such as a bare & in a URL, are ignored. Fatal ones throw.
  const parser = new DOMParser({onError: () => undefined});
  const document = parser.parseFromString(text, 'text/xml');
  const root = document.documentElement;
  switch (root?.localName) {
    case 'gpx':
      return readGpx(document, root);
    case 'kml':
    case 'Document':
      return readKml(document);
    default:
      throw createFormatError();
  }
}

function listFeatures(root: GeoJSON): Layer['features'] {
  switch (root.type) {
    case 'FeatureCollection':
      return root.features;
    case 'Feature':
      return [root];
    default:
      return [{type: 'Feature', geometry: root, properties: null}];
  }
}

function readGeoJson(text: string): MapFile {
  assertJsonDepth(text);
  const root: GeoJSON & {name?: unknown} = JSON.parse(text);
  return {
    name: typeof root.name === 'string' ? root.name : '',
    description: '',
    ...extractMapContent([{name: '', features: listFeatures(root)}]),
  };
}

async function readMapFile(bytes: Uint8Array): Promise<MapFile> {
  const text = decodeText(bytes).trim();
  if (text.startsWith('<')) {
    return runFormatParser('XML', () => readXml(text));
  }
  if (text.startsWith('{') || text.startsWith('[')) {
    return runFormatParser('GeoJSON', () => readGeoJson(text));
  }
  throw createFormatError();
}

/** The content decides the format, not the extension. A KMZ or ZIP archive may hold several files. */
export async function readMapFiles(bytes: Uint8Array): Promise<MapFile[]> {
  const contents = isArchive(bytes)
    ? Object.values(
        await extractArchive(bytes, /\.(gpx|kml|geojson)$/i, MAX_INFLATED_MB),
      )
    : [bytes];
  if (contents.length === 0) {
    throw createFormatError();
  }
  return Promise.all(contents.map(readMapFile));
}

import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

// Reads the source maps of `npm run bundle`, so the list holds exactly what the app ships.
const BUNDLE_DIRECTORY = 'dist/phone';
const OUTPUT_PATH = 'src/assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^\s*Copyright (\(c\)|©|\d).*$/gim;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledPackageDirectories(): string[] {
  const sourcePaths: string[] = readdirSync(BUNDLE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.bundle.map'))
    .flatMap(
      fileName => readJson(path.join(BUNDLE_DIRECTORY, fileName)).sources,
    );
  return [
    ...new Set(
      sourcePaths.flatMap(
        sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
      ),
    ),
  ];
}

function readPackageNotice(directory: string) {
  const {name, license} = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(candidate =>
    /^licen[cs]e/i.test(candidate),
  );
  const notice: string = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : license;
  return {name, license, notice};
}

function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

const notices = [
  {
    name: 'BIZ UDPGothic',
    license: 'OFL-1.1',
    notice: readFileSync('src/assets/fonts/OFL.txt', 'utf8'),
  },
  ...listBundledPackageDirectories().map(readPackageNotice),
];
const uniqueNotices = [
  ...new Map(notices.map(notice => [notice.name, notice])).values(),
];

// Most notices differ only in their copyright line, so each text is stored once.
const texts: string[] = [];
const packages = uniqueNotices
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(({name, license, notice}) => {
    const text = unwrapParagraphs(notice.replace(COPYRIGHT_LINE_PATTERN, ''));
    if (!texts.includes(text)) {
      texts.push(text);
    }
    const copyrightLines = notice.match(COPYRIGHT_LINE_PATTERN) ?? [];
    return {
      name,
      license,
      copyright: copyrightLines.map(line => line.trim()).join('\n'),
      textIndex: texts.indexOf(text),
    };
  });

writeFileSync(OUTPUT_PATH, `${JSON.stringify({packages, texts}, null, 2)}\n`);
console.log(`Wrote ${packages.length} notices to ${OUTPUT_PATH}`);

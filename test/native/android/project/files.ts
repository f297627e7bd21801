// Reads the Android project's XML and Kotlin for the checks beside this file.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const MAIN = 'android/app/src/main';

export interface Element {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: Element[];
  text: string;
}

type ParsedNode = Record<string, unknown>;

export function filesUnder(folder: string, extension: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(extension))
    .map(path => join(folder, path));
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

function elementOf(tag: string, nodes: ParsedNode[], attributes = {}): Element {
  return {
    tag,
    attributes,
    text: nodes.map(node => node['#text'] ?? '').join(''),
    children: nodes.flatMap(({ ':@': childAttributes, '#text': _, ...node }) =>
      Object.entries(node).map(([childTag, inner]) =>
        elementOf(childTag, inner as ParsedNode[], childAttributes ?? {})
      )
    ),
  };
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

/** The root element. Throws if the file is not well formed. */
export function readXml(path: string): Element {
  try {
    const nodes = parser.parse(readFileSync(path, 'utf8'), true);
    return elementOf('', nodes).children[0]!;
  } catch (cause) {
    throw new Error(`${path} does not parse.`, { cause });
  }
}

export function elementsIn(root: Element): Element[] {
  return [root, ...root.children.flatMap(elementsIn)];
}

const TOP_LEVEL_NAME =
  /^(?:\w+ )*(?:class|interface|object|typealias|fun|val|var) (?:<\w+> )?(?:\w+\.)?(\w+)/gm;
const STRING_OR_COMMENT = /"(?:\\.|[^"\\\n])*"|\/\/.*|\/\*[\s\S]*?\*\//g;

export const kotlinFiles = filesUnder(`${MAIN}/java`, '.kt').map(path => {
  const text = readFileSync(path, 'utf8');
  const packageName = captures(text, /^package (.+)/gm).join();
  const namesIn = (source: string) =>
    captures(source, TOP_LEVEL_NAME).map(name => `${packageName}.${name}`);
  return {
    path,
    text,
    packageName,
    imports: captures(text, /^import (.+)/gm),
    declared: namesIn(text),
    exported: namesIn(text.replace(/^private .*/gm, '')),
    code: text
      .replace(STRING_OR_COMMENT, '')
      .replace(/^(import|package) .*/gm, ''),
  };
});

/** Concrete classes whose superclass matches, by their full names. */
export function subclassesOf(superclass: string) {
  const pattern = new RegExp(
    `^class (\\w+)(?:\\([^)]*\\))? :\\s+${superclass}\\(`,
    'gm'
  );
  return kotlinFiles.flatMap(file =>
    captures(file.code, pattern).map(name => `${file.packageName}.${name}`)
  );
}

export function fileDeclaring(fullName: string) {
  const file = kotlinFiles.find(({ declared }) => declared.includes(fullName));
  if (!file) throw new Error(`Nothing declares ${fullName}.`);
  return file;
}

export function simpleName(fullName: string) {
  return fullName.slice(fullName.lastIndexOf('.') + 1);
}

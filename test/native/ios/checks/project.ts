// Reads the Xcode project, its property lists and its sources for the checks.

import { parse as parseProject } from '@bacons/xcode/json';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parsePlist } from 'plist';

/** The fields that the checks read, of whichever kind of object has them. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  buildPhases: string[];
  dependencies: string[];
  target: string;
  productReference: string;
  files: string[];
  fileRef: string;
  dstSubfolderSpec: number;
  shellScript?: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

export const read = (path: string) => readFileSync(join('ios', path), 'utf8');

export const readPlist = <Shape>(path: string) =>
  parsePlist(read(path)) as Shape;

/** Paths from ios/, like every path in the checks. */
export const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(join('ios', folder), { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));

export const swiftIn = (folder: string) =>
  filesIn(folder, /\.swift$/)
    .map(read)
    .join('\n');

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);

export const projectText = read('Doorcue.xcodeproj/project.pbxproj');
const parsed = parseProject(projectText);
const objects = parsed.objects as unknown as Record<string, ProjectObject>;

export function object(id: string) {
  const found = objects[id];
  if (!found) throw new Error(`The project refers to ${id}, which it lacks.`);
  return found;
}

const project = object(parsed.rootObject!);

function pathsFrom(id: string, parent: string): [string, string][] {
  const { path = '', children = [] } = object(id);
  const own = join(parent, path);
  return [[id, own], ...children.flatMap(child => pathsFrom(child, own))];
}

const paths = new Map(pathsFrom(project.mainGroup, ''));

export function target(name: string) {
  const found = project.targets.map(object).find(each => each.name === name);
  if (!found) throw new Error(`The project has no target ${name}.`);
  return found;
}

export const phases = (name: string, isa: string) =>
  target(name)
    .buildPhases.map(object)
    .filter(phase => phase.isa === isa);

export const filesOf = (phase: ProjectObject) =>
  phase.files.map(id => paths.get(object(id).fileRef));

export const settings = (name: string, configuration: string) =>
  object(target(name).buildConfigurationList)
    .buildConfigurations.map(object)
    .find(each => each.name === configuration)!.buildSettings;

// Each module implements its generated spec, and calls only what Swift exposes.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { codegenConfig } from '../../../../package.json';
import { captures, read, swiftIn } from './project';

const HEADERS: Record<string, string> = {
  UI: '<UIKit/UIKit.h>',
  CL: '<CoreLocation/CoreLocation.h>',
  NS: '<UIKit/UIKit.h>',
};

const generated = readFileSync(
  'build/native/codegen/ios/build/generated/ios/ReactCodegen/DoorcueSpecs/DoorcueSpecs.h',
  'utf8'
);
const providers: Record<string, string> = codegenConfig.ios.modulesProvider;
const readSpec = (spec: string) => readFileSync(`src/specs/${spec}.ts`, 'utf8');

const declaration = (opening: string) => captures(generated, new RegExp(`${opening} ([^]*?)@end`, 'g')).join();

/** Instance methods with their types and argument names. */
const signatures = (code: string) =>
  captures(code, /^(- \([^;{]+)/gm)
    .map(signature => signature.replace(/\s+/g, ' ').trim())
    .filter(signature => !signature.includes('getTurboModule:'))
    .sort();

const selectorOf = (message: string) => captures(message, /(\w+:)/g).join('') || message;

for (const spec of captures(readdirSync('src/specs').join(), /(\w+)\.ts/g)) {
  const [name] = captures(readSpec(spec), /getEnforcing<Spec>\('(\w+)'\)/g);
  const className = providers[name!];

  test(`${className} implements ${spec}`, () => {
    const code = read(`Doorcue/Bridge/${className}.mm`);
    const required = signatures(declaration(`@protocol ${spec}Spec`));
    const events = captures(declaration(`@interface ${spec}SpecBase`), /(emit\w+:)/g);
    const base = events.length > 0 ? `${spec}SpecBase` : 'NSObject';

    assert.notEqual(required.length, 0);
    assert.deepEqual(signatures(code), required);
    assert.deepEqual(captures(code, /\[self (emit\w+:)/g), events);
    for (const line of [
      `@interface ${className} : ${base} <${spec}Spec>`,
      `@implementation ${className}`,
      `return @"${name}";`,
      `${spec}SpecJSI>(params)`,
    ]) {
      assert.ok(code.includes(line), line);
    }
  });

  test(`${className} calls exactly what its Swift side exposes`, () => {
    const code = read(`Doorcue/Bridge/${className}.mm`);
    const swift = read(`Doorcue/Bridge/${spec.replace('Native', '')}Bridge.swift`);
    const calls = captures(code, new RegExp(`\\[${name}Bridge ([^\\]^]+)`, 'g'));
    assert.deepEqual(
      captures(swift, /@objc\((.+)\)/g).sort(),
      [`${name}Bridge`, ...calls.map(selectorOf)].sort()
    );
  });
}

test('the objects that Swift hands over have the fields of their specs', () => {
  for (const [spec, path] of Object.entries({
    NativeLocation: 'Doorcue/Logic/FixBacklog.swift',
    NativeWake: 'Doorcue/Logic/WakeQueue.swift',
    NativeStore: 'Doorcue/System/Shop.swift',
  })) {
    const [type] = captures(readSpec(spec), /export type \w+ = \{([^}]+)\}/g);
    assert.deepEqual(captures(read(path), /"(\w+)": /g), captures(type!, /^ {2}(\w+):/gm));
  }
});

test('what Doorcue-Swift.h needs is imported before it', () => {
  const [imports] = read('Doorcue/Bridge/ModuleImports.h').split('#import "Doorcue-Swift.h"');
  const parents = captures(swiftIn('Doorcue'), /^(?:public )?(?:final class|class|extension) \w+: (.+) \{/gm).join();
  const prefixes = captures(parents, /\b([A-Z]{2,})[A-Z][a-z]/g);
  assert.notEqual(prefixes.length, 0);
  for (const prefix of prefixes) {
    assert.ok(imports!.includes(`#import ${HEADERS[prefix]}`), `No header declares the ${prefix} types.`);
  }
});

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listCaptures,
  listFiles,
  readFileByName,
} from './projectFiles';

function runCodegen(outputDirectory: string): void {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  execFileSync(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  for (const platform of ['android', 'ios']) {
    execFileSync(process.execPath, [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${path.join(outputDirectory, platform)}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
  }
}

function normalizeSource(source: string): string {
  return source.replace(/\/\/.*|\s/g, '').replaceAll(',)', ')');
}

function checkDeclarations(
  directory: string,
  fileName: string,
  declarations: string[],
): string[] {
  const source = normalizeSource(readFileByName(directory, fileName));
  return declarations
    .filter(declaration => !source.includes(normalizeSource(declaration)))
    .map(
      declaration => `${fileName} lacks: ${declaration.replace(/\s+/g, ' ')}`,
    );
}

/** Converts `name(double value)` to `override fun name(value: Double)`. */
function convertToKotlinOverride(javaSignature: string): string {
  const signature = javaSignature.replace(
    /(\w)(\w*) (\w+)/g,
    (_match, initial: string, remainder: string, name: string) =>
      `${name}: ${initial.toUpperCase()}${remainder}`,
  );
  return `override fun ${signature}`;
}

function checkAndroidModule(
  moduleName: string,
  codegenDirectory: string,
): string[] {
  const specName = `Native${moduleName}Spec`;
  const javaSignatures = listCaptures(
    readFileByName(codegenDirectory, `${specName}.java`),
    /public abstract .*?(\w+\(.*\));/g,
  );
  if (javaSignatures.length === 0) {
    return [`No abstract method found in the generated ${specName}.java`];
  }
  return [
    ...checkDeclarations(
      ANDROID_SOURCE_DIRECTORY,
      `${moduleName}Module.kt`,
      javaSignatures.map(convertToKotlinOverride),
    ),
    ...checkDeclarations(ANDROID_SOURCE_DIRECTORY, 'HexmilePackage.kt', [
      `${specName}.NAME -> ${moduleName}Module(`,
    ]),
  ];
}

function checkIosModule(
  moduleName: string,
  codegenDirectory: string,
): string[] {
  const providers: Record<string, string> = codegenConfig.ios.modulesProvider;
  const className = providers[moduleName];
  if (!className) {
    return [`codegenConfig.ios.modulesProvider lacks ${moduleName}`];
  }
  const signatures = listCaptures(
    readFileByName(
      path.join(codegenDirectory, 'ios'),
      `${codegenConfig.name}.h`,
    ),
    new RegExp(`@protocol Native${moduleName}Spec (.*?)@end`, 'gs'),
  ).flatMap(protocol => listCaptures(protocol, /^(- [^;]+);/gm));
  if (signatures.length === 0) {
    return [`No method found in the generated protocol of ${moduleName}`];
  }
  const swiftAttributes = signatures.map(
    signature => `@objc(${listCaptures(signature, /(\w+:)/g).join('')})`,
  );
  return [
    ...checkDeclarations(IOS_SOURCE_DIRECTORY, `${className}.mm`, signatures),
    ...checkDeclarations(
      IOS_SOURCE_DIRECTORY,
      `${moduleName}Module.swift`,
      swiftAttributes,
    ),
  ];
}

export function checkModuleSignatures(): string[] {
  const codegenDirectory = mkdtempSync(path.join(tmpdir(), 'hexmile-codegen-'));
  try {
    runCodegen(codegenDirectory);
    return listFiles(codegenConfig.jsSrcsDir, /\.ts$/)
      .flatMap(filePath => listCaptures(filePath, /Native(\w+)\.ts$/g))
      .flatMap(moduleName => [
        ...checkAndroidModule(moduleName, codegenDirectory),
        ...checkIosModule(moduleName, codegenDirectory),
      ]);
  } finally {
    rmSync(codegenDirectory, { recursive: true });
  }
}

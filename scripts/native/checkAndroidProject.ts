import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  listCaptures,
  listFiles,
  listMissing,
  readFileByName,
  readText,
} from './projectFiles';

const RESOURCE_DIRECTORY = path.join(ANDROID_SOURCE_DIRECTORY, 'res');

/** Returns names relative to the application's package, as the manifest writes them. */
function listComponentClasses(source: string): string[] {
  const [subpackage = ''] = listCaptures(source, /^package app\.hexmile(\S*)/g);
  return listCaptures(
    source,
    /^class (\w+) : \w*(?:Application|Activity|Service|Receiver)\(/gm,
  ).map(className => `${subpackage}.${className}`);
}

/** Returns each resource that the file defines, as `type/name`. */
function listResources(filePath: string): string[] {
  const { dir: directory, name } = path.parse(filePath);
  const [type] = path.basename(directory).split('-');
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  const matches = readText(filePath).matchAll(
    /<(string|color|style) name="(\w+)"/g,
  );
  return [...matches].map(match => `${match[1]}/${match[2]}`);
}

export function checkAndroidProject(): string[] {
  const kotlinSources = listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/).map(
    readText,
  );
  const xmlSources = listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/).map(
    readText,
  );

  const componentClasses = kotlinSources.flatMap(listComponentClasses);
  const declaredComponents = listCaptures(
    readFileByName(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml'),
    /android:name="(\.[\w.]+)"/g,
  );
  const resources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
    listResources,
  );
  const references = [
    ...listCaptures(kotlinSources.join('\n'), /\bR\.(\w+\.\w+)/g).map(
      reference => reference.replace('.', '/'),
    ),
    ...listCaptures(xmlSources.join('\n'), /@(\w+\/\w+)/g),
  ];

  return [
    ...listMissing(componentClasses, declaredComponents).map(
      name => `The manifest does not declare ${name}`,
    ),
    ...listMissing(declaredComponents, componentClasses).map(
      name => `No class implements ${name}`,
    ),
    ...listMissing(references, resources).map(
      name => `Resource ${name} is not defined`,
    ),
  ];
}

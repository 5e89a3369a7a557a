import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { SaxesParser } from 'saxes';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles';

/** The parser represents a missing token as a leaf without text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function checkSourceFile(language: string, filePath: string): string[] {
  return findInvalidNodes(parse(language, readText(filePath)).root()).map(
    node => {
      const { line, column } = node.range().start;
      return `${filePath}:${line + 1}:${column + 1}: syntax error`;
    },
  );
}

function checkXmlFile(filePath: string): string[] {
  const errors: string[] = [];
  const parser = new SaxesParser({ fileName: filePath, xmlns: true });
  parser.on('error', error => errors.push(error.message));
  parser.write(readText(filePath)).close();
  return errors;
}

export function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return [
    ...listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/).flatMap(filePath =>
      checkSourceFile('kotlin', filePath),
    ),
    ...listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/).flatMap(filePath =>
      checkSourceFile('swift', filePath),
    ),
    ...listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/).flatMap(checkXmlFile),
    ...listFiles(
      IOS_SOURCE_DIRECTORY,
      /\.(plist|entitlements|xcprivacy)$/,
    ).flatMap(checkXmlFile),
  ];
}

import path from 'node:path';
import { project as openProject, type ProjectObjects } from 'xcode';
import {
  IOS_SOURCE_DIRECTORY,
  listCaptures,
  listFiles,
  listMissing,
  readFileByName,
} from './projectFiles';

const PROJECT_PATH = 'ios/Hexmile.xcodeproj/project.pbxproj';
const FONT_DIRECTORY = 'src/shared/assets/fonts';

type BuildPhaseName = 'PBXSourcesBuildPhase' | 'PBXResourcesBuildPhase';

function listBuildPhasePaths(
  objects: ProjectObjects,
  mainGroupId: string,
  phaseName: BuildPhaseName,
): string[] {
  const memberIds = Object.values(objects[phaseName])
    .flatMap(phase => phase.files ?? [])
    .map(({ value }) => objects.PBXBuildFile[value]?.fileRef);

  // A localized file is a member through its variant group.
  function listMemberPaths(
    id: string,
    parentPath: string,
    isParentMember: boolean,
  ): string[] {
    const group = objects.PBXGroup[id] ?? objects.PBXVariantGroup[id];
    const relativePath = (group ?? objects.PBXFileReference[id])?.path ?? '';
    const fullPath = path.join(parentPath, relativePath.replaceAll('"', ''));
    const isMember = isParentMember || memberIds.includes(id);
    if (group?.children) {
      return group.children.flatMap(({ value }) =>
        listMemberPaths(value, fullPath, isMember),
      );
    }
    return isMember ? [fullPath] : [];
  }
  return listMemberPaths(mainGroupId, 'ios', false);
}

function checkBuildPhase(
  phaseName: BuildPhaseName,
  expectedPaths: string[],
): string[] {
  const project = openProject(PROJECT_PATH).parseSync();
  const { mainGroup } = project.getFirstProject().firstProject;
  const actualPaths = listBuildPhasePaths(
    project.hash.project.objects,
    mainGroup,
    phaseName,
  );
  return [
    ...listMissing(expectedPaths, actualPaths).map(
      filePath => `${phaseName} lacks ${filePath}`,
    ),
    ...listMissing(actualPaths, expectedPaths).map(
      filePath => `${phaseName} lists the unknown file ${filePath}`,
    ),
  ];
}

export function checkXcodeProject(): string[] {
  const fontPaths = listFiles(FONT_DIRECTORY, /\.ttf$/);
  const declaredFonts = listCaptures(
    readFileByName(IOS_SOURCE_DIRECTORY, 'Info.plist'),
    /<string>(.+\.ttf)</g,
  );
  return [
    ...checkBuildPhase(
      'PBXSourcesBuildPhase',
      listFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/),
    ),
    ...checkBuildPhase('PBXResourcesBuildPhase', [
      ...listFiles(IOS_SOURCE_DIRECTORY, /\.(xcassets|xcprivacy|strings)$/),
      ...fontPaths,
    ]),
    ...listMissing(
      fontPaths.map(fontPath => path.basename(fontPath)),
      declaredFonts,
    ).map(fileName => `UIAppFonts lacks ${fileName}`),
  ];
}

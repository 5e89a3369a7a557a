// The package ships no types. These cover the part that checkXcodeProject.ts uses.
declare module 'xcode' {
  interface ObjectReference {
    value: string;
  }

  type Section<Fields> = Record<string, Partial<Fields>>;

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string }>;
    PBXGroup: Section<{ path: string; children: ObjectReference[] }>;
    PBXVariantGroup: ProjectObjects['PBXGroup'];
    PBXSourcesBuildPhase: Section<{ files: ObjectReference[] }>;
    PBXResourcesBuildPhase: ProjectObjects['PBXSourcesBuildPhase'];
  }

  interface Project {
    hash: { project: { objects: ProjectObjects } };
    parseSync(): Project;
    getFirstProject(): { firstProject: { mainGroup: string } };
  }

  export function project(filePath: string): Project;
}

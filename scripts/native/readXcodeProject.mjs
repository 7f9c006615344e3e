import { join } from 'node:path/posix';

import xcode from 'xcode';

/** The parser keeps the quotation marks of a quoted value. */
function unquoteValue(value) {
  return value.replace(/^"|"$/g, '');
}

/** Parses the project. Throws on a dangling object id. Paths are relative to the repository. */
export function readXcodeProject() {
  const { hash } = xcode.project('ios/RackGauge.xcodeproj/project.pbxproj').parseSync();
  const objectsById = Object.assign({}, ...Object.values(hash.project.objects));
  const filePathsById = new Map();

  function getObject(objectId) {
    if (!(objectId in objectsById)) throw new Error(`project.pbxproj has no object ${objectId}`);
    return objectsById[objectId];
  }

  function getObjects(references) {
    return references.map(reference => getObject(reference.value));
  }

  /** Returns the files of a reference or group, except for SDK files and build products. */
  function collectFilePaths(objectId, parentPath) {
    const { sourceTree, path = '', children } = getObject(objectId);
    if (unquoteValue(sourceTree) !== '<group>') return [];

    const objectPath = join(parentPath, unquoteValue(path));
    const filePaths = children
      ? children.flatMap(child => collectFilePaths(child.value, objectPath))
      : [objectPath];
    filePathsById.set(objectId, filePaths);
    return filePaths;
  }

  const project = getObject(hash.project.rootObject);
  const [target] = getObjects(project.targets);
  const referencedPaths = collectFilePaths(project.mainGroup, 'ios');

  function listBuildPhasePaths(phaseType) {
    const phase = getObjects(target.buildPhases).find(({ isa }) => isa === phaseType);
    return getObjects(phase.files).flatMap(buildFile => filePathsById.get(buildFile.fileRef));
  }

  return {
    referencedPaths,
    sourcePaths: listBuildPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: listBuildPhasePaths('PBXResourcesBuildPhase'),
    configurations: getObjects(getObject(target.buildConfigurationList).buildConfigurations),
    knownRegions: project.knownRegions,
  };
}

import assert from 'node:assert';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXResourcesBuildPhase, PBXSourcesBuildPhase, XcodeProject } from '@bacons/xcode';
import { listFiles } from './projectFiles';

export function checkXcodeProject(): void {
  checkProjectFile();
  checkAssetCatalog();
}

function checkProjectFile(): void {
  const projectObjects = [...XcodeProject.open('ios/FocusedWriting.xcodeproj/project.pbxproj').values()];

  for (const { props } of projectObjects.filter(PBXFileReference.is)) {
    // The build creates the products, and `pod install` creates the xcconfig files.
    if (props.sourceTree !== '<group>' || props.lastKnownFileType === 'text.xcconfig') continue;
    assert(existsSync(`ios/${props.path}`), `The Xcode project refers to the missing file ios/${props.path}`);
  }

  const builtPaths = [
    ...projectObjects.filter(PBXSourcesBuildPhase.is),
    ...projectObjects.filter(PBXResourcesBuildPhase.is),
  ].flatMap((phase) => phase.props.files.map(({ props }) => `ios/${props.fileRef?.props.path}`));
  for (const filePath of listFiles('ios/*.swift', 'ios/*.xcprivacy')) {
    assert(builtPaths.includes(filePath), `The Xcode project does not build ${filePath}`);
  }
}

function checkAssetCatalog(): void {
  for (const contentsPath of listFiles('ios/*/Contents.json')) {
    const contents: { images?: { filename: string }[] } = JSON.parse(readFileSync(contentsPath, 'utf8'));
    for (const { filename } of contents.images ?? []) {
      const imagePath = path.join(path.dirname(contentsPath), filename);
      assert(existsSync(imagePath), `${contentsPath} refers to the missing file ${filename}`);
    }
  }
}

import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pascalCase } from 'es-toolkit';
import { runCommand, withTemporaryDirectory } from './commands';
import { listFiles } from './projectFiles';

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  '@Nullable String': 'String?',
};

/** Runs codegen for both platforms, and compares each local module's methods with the generated ones. */
export function checkCodegen(): void {
  withTemporaryDirectory((outputDirectory) => {
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    const headerDirectory = path.join(outputDirectory, 'build/generated/ios/ReactCodegen');
    const javaDirectory = path.join(
      outputDirectory,
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs',
    );

    for (const manifestPath of listFiles('modules/*/package.json')) {
      const name = pascalCase(path.basename(path.dirname(manifestPath)));
      const header = readFileSync(`${headerDirectory}/${name}Spec/${name}Spec.h`, 'utf8');
      const javaSource = readFileSync(`${javaDirectory}/Native${name}Spec.java`, 'utf8');
      checkSignatures(`modules/*/${name}Module.mm`, getObjectiveCSignatures(header));
      checkSignatures(`modules/*/${name}Module.kt`, getKotlinSignatures(javaSource));
    }
  });
}

function getObjectiveCSignatures(header: string): string[] {
  const protocol = /@protocol[^]*?@end/.exec(header)?.[0] ?? '';
  return protocol.match(/^- [^;]+/gm) ?? [];
}

function getKotlinSignatures(javaSource: string): string[] {
  return [...javaSource.matchAll(/public abstract void (\w+)\((.*)\);/g)].map(
    ([, methodName, parameters]) => {
      const kotlinParameters = parameters?.replace(
        /((?:@Nullable )?\w+) (\w+)/g,
        (_, javaType, name) => `${name}: ${KOTLIN_TYPES_BY_JAVA_TYPE[javaType] ?? javaType}`,
      );
      return `override fun ${methodName}(${kotlinParameters})`;
    },
  );
}

function checkSignatures(pathspec: string, expectedSignatures: string[]): void {
  assert(expectedSignatures.length > 0, `Codegen generated no method for ${pathspec}`);
  for (const sourcePath of listFiles(pathspec)) {
    const source = removeFormatting(readFileSync(sourcePath, 'utf8'));
    for (const signature of expectedSignatures) {
      assert(source.includes(`${removeFormatting(signature)}{`), `${sourcePath} lacks ${signature}`);
    }
  }
}

/** Removes whitespace and trailing commas. */
function removeFormatting(source: string): string {
  return source.replace(/\s/g, '').replaceAll(',)', ')');
}

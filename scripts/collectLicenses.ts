import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';

interface License {
  name: string;
  identifier: string;
  text: string;
}

interface PackageManifest {
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

const FONT_LICENSE_DIRECTORY = path.join(__dirname, '../assets/font-licenses');
const PACKAGE_DIRECTORY = path.join(__dirname, '../node_modules');

/** These packages depend on compilers and bundlers, which are not shipped, so their dependencies are skipped. */
const PACKAGES_WITH_BUILD_TOOLS = ['react-native', 'react-native-worklets'];

/** Joins the hard-wrapped lines of each paragraph, so that the text can wrap to a phone's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^[-=]+\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readManifest(packageName: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(PACKAGE_DIRECTORY, packageName, 'package.json'), 'utf8'));
}

function listShippedPackages(): string[] {
  const packageNames = new Set(Object.keys(packageJson.dependencies));
  // A Set's iterator also visits the entries that are added during the loop.
  for (const packageName of packageNames) {
    if (PACKAGES_WITH_BUILD_TOOLS.includes(packageName)) continue;
    Object.keys(readManifest(packageName).dependencies ?? {})
      .filter((dependencyName) => !dependencyName.startsWith('@types/'))
      .forEach((dependencyName) => packageNames.add(dependencyName));
  }
  return [...packageNames].sort();
}

function readPackageLicense(packageName: string): License {
  const { license, author = 'its authors' } = readManifest(packageName);
  const directory = path.join(PACKAGE_DIRECTORY, packageName);
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `Published by ${typeof author === 'string' ? author : author.name} under the ${license} licence.`;
  return { name: packageName, identifier: license, text };
}

export function collectFontLicenses(): License[] {
  return readdirSync(FONT_LICENSE_DIRECTORY).map((fileName) => ({
    name: path.parse(fileName).name.replaceAll('-', ' '),
    identifier: 'SIL Open Font License 1.1',
    text: readLicenseText(path.join(FONT_LICENSE_DIRECTORY, fileName)),
  }));
}

export function collectLibraryLicenses(): License[] {
  return listShippedPackages().map(readPackageLicense);
}

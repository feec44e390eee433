import type { EditingMode } from '../editor-protocol/configuration';

const CODE_EXTENSIONS = new Set(
  `bash bat c cfg cjs conf config cpp cs css csv env go gradle h hpp htm html ini java js json json5 jsonc
   jsonl jsx kt kts lock log lua mjs php pl plist properties ps1 py rb rs scss sh sql svg swift tf toml ts
   tsv tsx xml yaml yml zsh`.split(/\s+/),
);

const CODE_FILE_NAMES = new Set(['config', 'dockerfile', 'gemfile', 'hosts', 'makefile', 'podfile']);

/** Configuration files, source files and dotfiles are code. Everything else is prose. */
export function getDefaultEditingMode(fileName: string): EditingMode {
  const name = fileName.toLowerCase();
  const dotIndex = name.lastIndexOf('.');
  if (dotIndex === -1) return CODE_FILE_NAMES.has(name) ? 'code' : 'prose';
  return name.startsWith('.') || CODE_EXTENSIONS.has(name.slice(dotIndex + 1)) ? 'code' : 'prose';
}

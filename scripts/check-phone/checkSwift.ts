import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import { listFiles } from './projectFiles';

export function checkSwift(): void {
  const parser = new Parser();
  parser.setLanguage(Swift as Parser.Language);
  for (const filePath of listFiles('*.swift')) {
    const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
    const lineNumber = findErrorNode(rootNode).startPosition.row + 1;
    assert(!rootNode.hasError, `${filePath}:${lineNumber} has a syntax error`);
  }
}

/** Returns the innermost node that contains the first error, or node itself if no child contains one. */
function findErrorNode(node: Parser.SyntaxNode): Parser.SyntaxNode {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
}
